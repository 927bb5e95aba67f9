import type { Excerpt } from '@mens-social/core/scripture/schemas';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { BackHeader } from '@/components/common/Header';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { useKeptExcerpt } from '@/hooks/useScripture';
import { useKeptVerses } from '@/store/reading/kept-verses';
import { space } from '@/theme';
import { Action, ActionBar, VerseActions } from '@/components/reading/ActionBar';
import { citation } from '@/components/reading/wording';

function KeptCard({ kept }: { kept: Excerpt }): ReactElement {
  const { navigate } = useNavigation();
  const { reference } = kept;
  const excerpt = useKeptExcerpt(reference).value ?? kept;
  return (
    <Card testID="kept-verse" style={styles.card}>
      <Text variant="overline" role="heading" aria-level={2}>
        {citation(excerpt)}
      </Text>
      <Text variant="passage" selectable style={styles.text}>
        {excerpt.text}
      </Text>
      <ActionBar>
        <Action
          icon={Heart}
          caption="Learn"
          label={`Learn ${reference} by heart`}
          onPress={() => navigate('ByHeart', { reference })}
        />
        <VerseActions excerpt={excerpt} />
      </ActionBar>
    </Card>
  );
}

export function KeptVersesScreen(): ReactElement {
  const verses = useKeptVerses();
  const subtitle = verses.length ? countOf(verses.length, 'verse') : undefined;
  return (
    <Screen header={<BackHeader title="Kept verses" subtitle={subtitle} />} scroll={false}>
      <FlashList
        data={verses}
        keyExtractor={({ reference }) => reference}
        renderItem={({ item }) => <KeptCard kept={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
        ListEmptyComponent={
          <EmptyState
            alone
            icon={Bookmark}
            title="Keep the ones that speak"
            message="Tap Keep under the day’s verse, or tap any verse in the Bible. You can learn it by heart here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: space.sm, padding: space.gutter, paddingBottom: space.xs },
  text: { marginTop: space.sm, marginBottom: space.md },
});
