import type { Excerpt } from '@mens-social/core/scripture/schemas';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Segmented } from '@/components/common/Segmented';
import { Skeleton } from '@/components/common/Skeleton';
import { ErrorState } from '@/components/common/States';
import { toast, toastError } from '@/components/common/toast';
import { useHour } from '@/hooks/useHour';
import { useExcerpt } from '@/hooks/useScripture';
import { shareText } from '@/platform/share';
import { sharePicture } from '@/platform/share-picture';
import type { ScreenProps } from '@/routes/types';
import { colors, radius, sizes, space } from '@/theme';
import { skies, skyAt } from '@/theme/skies';
import { PICTURE_RATIO, VersePicture } from './VersePicture';
import { verseToShare } from '@/components/reading/wording';

const LIGHTS = [
  { value: 'dawn', label: 'Dawn' },
  { value: 'day', label: 'Day' },
  { value: 'dusk', label: 'Dusk' },
  { value: 'night', label: 'Night' },
] as const;

/** The height of the header and the controls. */
const AROUND_PICTURE = 300;
const NARROWEST_PICTURE = 240;

function usePictureWidth(): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const fitting = Math.max(NARROWEST_PICTURE, (height - top - bottom - AROUND_PICTURE) * PICTURE_RATIO);
  // A multiple of five makes the height a whole number too.
  return 5 * Math.floor(Math.min(fitting, Math.min(width, sizes.column) - 2 * space.gutter) / 5);
}

function Sharing({ excerpt }: { excerpt: Excerpt }): ReactElement {
  const skyNow = skyAt(useHour());
  const [light, setLight] = useState(LIGHTS.find(({ value }) => skies[value] === skyNow)?.value ?? 'dawn');
  const picture = useRef<View>(null);
  const asPicture = useMutation({
    mutationFn: async () => picture.current && sharePicture(picture.current, excerpt.reference.replaceAll(':', '.')),
    onSuccess: (outcome) => outcome === 'saved' && toast('Picture saved'),
    onError: toastError,
  });
  const asText = useMutation({
    mutationFn: () => shareText(verseToShare(excerpt)),
    onSuccess: (outcome) => outcome === 'copied' && toast('Verse copied'),
    onError: toastError,
  });
  return (
    <>
      <View style={styles.frame}>
        <VersePicture key={excerpt.text} ref={picture} excerpt={excerpt} sky={skies[light]} width={usePictureWidth()} />
      </View>
      <View style={styles.controls}>
        <Segmented label="Light" options={LIGHTS} value={light} onChange={setLight} />
        <Button label="Share picture" icon={Share} busy={asPicture.isPending} onPress={() => asPicture.mutate()} />
        <Button label="Share as text" variant="outlined" compact onPress={() => asText.mutate()} />
      </View>
    </>
  );
}

export function ShareScreen({ route }: ScreenProps<'ShareVerse'>): ReactElement {
  const { shown } = route.params;
  // After a reload, only the reference and the date are known.
  const { value: excerpt = shown, error, retry } = useExcerpt(shown ? {} : route.params);
  return (
    <Screen header={<BackHeader title="Share" />}>
      {excerpt && <Sharing excerpt={excerpt} />}
      {!excerpt && (error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton height={480} />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.goldEdgeStrong,
  },
  controls: { gap: 12 },
});
