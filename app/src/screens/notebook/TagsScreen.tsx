import { countTags } from '@mens-social/core/notes/entries';
import { entryCount } from '@mens-social/core/notes/wording';
import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { BackHeader } from '@/components/common/Header';
import { Screen, useContentPadding } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { useNotes } from '@/hooks/useNotes';
import type { ScreenProps } from '@/routes/types';
import { colors, space } from '@/theme';
import { NotebookUnread } from './NotebookUnread';

const ICON_SIZE = 18;

export function TagsScreen({ navigation }: ScreenProps<'Tags'>): ReactElement {
  const { status, entries } = useNotes();
  const tags = useMemo(() => countTags(entries), [entries]);
  return (
    <Screen scroll={false} header={<BackHeader title="Tags" subtitle="Rename, merge or remove" />}>
      <FlashList
        data={tags}
        keyExtractor={(tag) => tag.key}
        renderItem={({ item: { key, name, count } }) => (
          <Card onPress={() => navigation.navigate('TagEditor', { tagKey: key, name })} style={styles.row}>
            <Tag size={ICON_SIZE} color={colors.gold} />
            <View style={styles.words}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="small" color="muted">
                {entryCount(count)}
              </Text>
            </View>
            <ChevronRight size={ICON_SIZE} color={colors.muted} />
          </Card>
        )}
        ListEmptyComponent={
          status === 'ready' ? (
            <EmptyState icon={Tag} title="No tags yet" message="Give an entry a tag, such as prayer or family." />
          ) : (
            <NotebookUnread status={status} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useContentPadding()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs, marginTop: space.sm },
  words: { flex: 1, minWidth: 0 },
});
