import { photoPath } from '@mens-social/core/media';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '@/api/errors';
import { probePhoto } from '@/api/media';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { colors, LABEL_GROWTH, space } from '@/theme';
import { Button } from '@/components/common/Button';
import { retryPhoto, usePhotoFailed } from '@/components/common/MemberPhoto';
import { Text } from '@/components/common/Text';

const NOT_LOADED = 'The photo did not load.';

/** Lies over a photo that would not load, with the cause and a way to try again. */
export function PhotoFailure({ photo }: { photo: CheckInPhoto }): ReactElement | null {
  const path = photo.kind === 'posted' ? photoPath(photo.photoKey, 'feed') : '';
  return usePhotoFailed(path) ? <Cause path={path} /> : null;
}

function Cause({ path }: { path: string }): ReactElement {
  const { data: cause = NOT_LOADED } = useQuery({
    queryKey: ['photo-failure', path],
    queryFn: () => probePhoto(path).then(() => NOT_LOADED, describeError),
    gcTime: 0,
    meta: { persist: false, immutable: true },
  });
  return (
    <View style={styles.cover}>
      <Text variant="small" align="center" maxFontSizeMultiplier={LABEL_GROWTH}>
        {cause}
      </Text>
      <Button compact variant="outlined" label="Retry" onPress={() => retryPhoto(path)} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.dock,
    pointerEvents: 'box-none',
  },
});
