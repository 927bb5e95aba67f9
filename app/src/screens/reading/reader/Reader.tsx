import { LinearGradient } from 'expo-linear-gradient';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '@/api/errors';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/Skeleton';
import { EmptyState, ErrorState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { TextSizeButton } from '@/components/common/TextSize';
import { useListening } from '@/components/reading/useListening';
import { spokenReference } from '@/components/reading/wording';
import { useTranslations } from '@/store/reading/translations';
import { alpha, colors, space } from '@/theme';
import { Page, type PageProps } from './Page';
import { afterTap, type Part, type Selection } from './parts';
import { SelectionBar } from './SelectionBar';
import { useSections, type Section } from './useSections';

const GROUND = [alpha(colors.violetDeep, 0.4), alpha(colors.violetDeep, 0)] as const;

function ListenButton({ sections }: { sections: Section[] }): ReactElement {
  const spoken = sections.map(({ reference, verses }) => [spokenReference(reference), ...verses.map((it) => it.text)]);
  const { listening, toggle } = useListening(spoken.flat());
  return (
    <IconButton
      icon={listening ? Square : Volume2}
      label={listening ? 'Stop' : 'Listen'}
      color={listening ? 'gold' : 'text'}
      onPress={toggle}
    />
  );
}

/** What stands in for Scripture that is not on the phone. */
export function Unloaded({ error, retry }: { error: Error | null; retry: () => void }): ReactElement {
  if (!error) return <SkeletonList />;
  if (!(error instanceof ApiError) || error.code !== 'unreachable') return <ErrorState error={error} onRetry={retry} />;
  return (
    <EmptyState
      alone
      icon={WifiOff}
      title="This needs a connection"
      message="Chapters that you have opened, and your groups’ coming days, work without one."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

interface Props extends PageProps {
  title: string;
  /** Left out, it is the translation's name. */
  subtitle?: string;
  /** The same array for as long as the page shows the same passages. */
  parts: Part[];
  /** Shows only the passages' own verses, and not their whole chapters. */
  isPortion?: boolean;
  footer: ReactNode;
}

export function Reader({ title, subtitle, parts, isPortion = false, footer, children, ...page }: Props): ReactElement {
  const { value: sections, isOpening, error, retry } = useSections(parts, isPortion);
  const { translations, current } = useTranslations();
  const [selection, setSelection] = useState<Selection>();
  const select = useCallback((part: number, verse: number) => setSelection((was) => afterTap(was, part, verse)), []);
  const selected = selection && sections?.[selection.part];

  // A chapter that his translation lacks, or that was stored before he changed it, is in another.
  const shownIn = [...new Set(sections?.map(({ translation }) => translation))].map(
    (code) => translations.find((it) => it.code === code) ?? { code, name: code, notice: '' },
  );
  const awaited = error && shownIn.some(({ code }) => code !== current) ? `, until the ${current} can be fetched` : '';
  const header = (
    <BackHeader
      title={title}
      subtitle={subtitle ?? shownIn.map(({ name }) => name).join(' and ') + awaited}
      action={
        <>
          {sections && <ListenButton sections={sections} />}
          <TextSizeButton />
        </>
      }
    />
  );
  const bar = selected && (
    <SelectionBar section={selected} selection={selection} onClear={() => setSelection(undefined)} />
  );

  return (
    <LinearGradient colors={GROUND} locations={[0, 0.4]} style={styles.ground}>
      <Screen
        header={header}
        footer={
          <>
            {bar}
            {(isPortion || !bar) && footer}
          </>
        }
        scroll={!sections && !isOpening}
      >
        {sections ? (
          <Page {...page} sections={sections} selection={selection} onSelect={select}>
            <View style={styles.end}>
              {children}
              {shownIn.map(({ code, name, notice }) => (
                <Text key={code} variant="caption" color="muted" align="center">
                  {name}. {notice}
                </Text>
              ))}
            </View>
          </Page>
        ) : (
          !isOpening && <Unloaded error={error} retry={retry} />
        )}
      </Screen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // A page of Scripture covers the landscape.
  ground: { flex: 1, backgroundColor: colors.ground },
  end: { gap: space.md, marginTop: space.lg },
});
