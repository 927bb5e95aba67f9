import { excerptOf } from '@mens-social/core/scripture/excerpt';
import { VERSE_LIMITS } from '@mens-social/core/reading/schemas';
import type { Chapter, Excerpt } from '@mens-social/core/scripture/schemas';
import { textLength } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { Fragment, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Card } from '@/components/common/Card';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/Skeleton';
import { ErrorState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { useChapters } from '@/hooks/useScripture';
import type { ScreenProps } from '@/routes/types';
import { holdPassage } from '@/store/reading/scripture';
import { useTranslations } from '@/store/reading/translations';
import { colors, space } from '@/theme';
import { Action, ActionBar, KeepAction } from '@/components/reading/ActionBar';
import { ChapterVerseRow } from './ChapterVerseRow';

/** How much of what comes before the passage is left in view. */
const LEAD_IN = 140;

interface Picked {
  title: string;
  first: number;
  last: number;
}

/** A tap beside the picked verses adds one, a tap among them lets them go, and a tap elsewhere starts afresh. */
function afterTap(picked: Picked | undefined, title: string, number: number): Picked | undefined {
  if (picked?.title !== title || number < picked.first - 1 || number > picked.last + 1)
    return { title, first: number, last: number };
  if (number >= picked.first && number <= picked.last) return undefined;
  return { title, first: Math.min(picked.first, number), last: Math.max(picked.last, number) };
}

interface PageProps {
  chapters: Chapter[];
  picked?: Picked;
  onPick: (title: string, number: number) => void;
  children: ReactNode;
}

function Page({ chapters, picked, onPick, children }: PageProps): ReactElement {
  const page = useRef<ScrollView>(null);
  const passageTop = useRef<number>(undefined);
  const found = useRef(false);
  // The passage's place and the page's height arrive in either order, and scrolling needs both.
  const showPassage = (): void => {
    if (found.current || passageTop.current === undefined) return;
    page.current?.scrollTo({ y: Math.max(0, passageTop.current - LEAD_IN), animated: false });
  };
  const placePassage = ({ nativeEvent }: LayoutChangeEvent): void => {
    passageTop.current = nativeEvent.layout.y;
    showPassage();
  };
  return (
    <ScrollView
      ref={page}
      contentContainerStyle={useContentPadding()}
      onContentSizeChange={showPassage}
      onScroll={() => (found.current = true)}
    >
      {chapters.map(({ title, verses, highlighted }, index) => (
        <Fragment key={title}>
          {index > 0 && (
            <Text variant="title" role="heading" aria-level={2} style={styles.nextTitle}>
              {title}
            </Text>
          )}
          {verses.map((verse) => (
            <ChapterVerseRow
              key={verse.number}
              title={title}
              verse={verse}
              marked={highlighted.includes(verse.number)}
              picked={picked?.title === title && verse.number >= picked.first && verse.number <= picked.last}
              onPick={onPick}
              onLayout={index === 0 && verse.number === highlighted[0] ? placePassage : undefined}
            />
          ))}
        </Fragment>
      ))}
      {children}
    </ScrollView>
  );
}

function PickedCard({ excerpt, onClose }: { excerpt: Excerpt; onClose: () => void }): ReactElement {
  const { navigate } = useNavigation();
  const { reference, text } = excerpt;
  const holdThen = (open: () => void) => (): void => void holdPassage(excerpt).then(open);
  return (
    <Card style={styles.picked}>
      <View style={styles.pickedTop}>
        <Text variant="smallStrong" color="gold" aria-live="polite" style={styles.wide}>
          {reference}
        </Text>
        <IconButton icon={X} label="Clear the selection" onPress={onClose} />
      </View>
      {textLength(text) > VERSE_LIMITS.text ? (
        <Text variant="small" color="secondary" style={styles.tooLong}>
          That is too long to keep as one. Pick fewer verses.
        </Text>
      ) : (
        <ActionBar>
          <KeepAction excerpt={excerpt} />
          <Action
            icon={PenLine}
            caption="Write"
            label="Write in notebook"
            onPress={holdThen(() => navigate('NoteEditor', { verseReference: reference }))}
          />
          <Action
            icon={Share}
            caption="Share"
            label="Share this verse"
            onPress={holdThen(() => navigate('ShareVerse', { reference }))}
          />
        </ActionBar>
      )}
    </Card>
  );
}

export function ChapterScreen({ route }: ScreenProps<'Chapter'>): ReactElement {
  const { reference } = route.params;
  const { value: chapters = [], error, retry } = useChapters(reference);
  const { translations, current } = useTranslations();
  const [picked, setPicked] = useState<Picked>();
  const pick = useCallback((title: string, number: number) => setPicked((was) => afterTap(was, title, number)), []);

  const [opened] = chapters;
  const { name = opened?.translation, notice = '' } =
    translations.find(({ code }) => code === opened?.translation) ?? {};
  const awaited = error && opened && opened.translation !== current ? `, until the ${current} can be fetched` : '';
  const source = chapters.find(({ title }) => title === picked?.title);
  const footer = picked && source && (
    <PickedCard excerpt={excerptOf(source, picked.first, picked.last)} onClose={() => setPicked(undefined)} />
  );
  const subtitle = name && `${name}${awaited || ' · Tap a verse to keep it'}`;
  return (
    <View style={styles.ground}>
      <Screen
        header={<BackHeader title={opened?.title ?? reference} subtitle={subtitle} />}
        footer={footer}
        scroll={!opened}
      >
        {opened && (
          <Page chapters={chapters} picked={picked} onPick={pick}>
            <Text variant="caption" color="muted" align="center" style={styles.notice}>
              {name}. {notice}
            </Text>
          </Page>
        )}
        {!opened && (error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonList />)}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  // A page of Scripture covers the landscape.
  ground: { flex: 1, backgroundColor: colors.ground },
  nextTitle: { marginTop: space.xl, marginBottom: space.sm },
  notice: { marginTop: space.xl },
  picked: { paddingVertical: space.xs, backgroundColor: colors.surface },
  pickedTop: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm, paddingLeft: space.xs },
  wide: { flex: 1 },
  tooLong: { padding: space.xs, paddingBottom: space.md },
});
