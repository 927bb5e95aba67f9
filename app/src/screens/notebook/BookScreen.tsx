import { type Entry, countNotebook, yearsOf } from '@mens-social/core/notes/entries';
import { findEntries, type Selection } from '@mens-social/core/notes/search';
import { entryCount } from '@mens-social/core/notes/wording';
import { useMutation } from '@tanstack/react-query';
import BookText from 'lucide-react-native/icons/book-text';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { useNotes } from '@/hooks/useNotes';
import { useMe } from '@/store/accounts/account';
import { colors, radius, space } from '@/theme';
import { printBook } from './exports';
import { selectionKey } from './FilterChips';
import { NotebookUnread } from './NotebookUnread';

interface Volume {
  title: string;
  selection: Selection;
}

function shelvesOf(entries: readonly Entry[]): [name: string, volumes: Volume[]][] {
  const { answered, tags } = countNotebook(entries);
  const shelves: [string, Volume[]][] = [
    ['A year', yearsOf(entries).map((year) => ({ title: year, selection: { year } }))],
    ['What God has done', answered > 0 ? [{ title: 'Answered', selection: { only: 'answered' } }] : []],
    ['A tag', tags.map(({ name, key }) => ({ title: name, selection: { tagKey: key } }))],
  ];
  return shelves.filter(([, volumes]) => volumes.length > 0);
}

const HEADER = <BackHeader title="Print a book" subtitle="Dates, verses, entries and answers" />;

export function BookScreen(): ReactElement {
  const { status, entries } = useNotes();
  const author = useMe().displayName;
  const shelves = useMemo(() => shelvesOf(entries), [entries]);
  const [pickedKey, pick] = useState<string>();
  const print = useMutation({ mutationFn: printBook, onError: toastError });
  const every = shelves.flatMap(([, volumes]) => volumes);
  const chosen = every.find(({ selection }) => selectionKey(selection) === pickedKey) ?? every[0];
  if (!chosen)
    return (
      <Screen header={HEADER}>
        {status === 'ready' ? (
          <EmptyState icon={BookText} title="Nothing to print yet" message="Write an entry, and your book has begun." />
        ) : (
          <NotebookUnread status={status} />
        )}
      </Screen>
    );

  const { total, answered } = countNotebook(findEntries(entries, chosen.selection));
  return (
    <Screen
      header={HEADER}
      footer={
        <Button
          label="Print or save as PDF"
          icon={Printer}
          busy={print.isPending}
          onPress={() => print.mutate({ ...chosen, author })}
        />
      }
    >
      <Card feature testID="book-cover" style={styles.cover}>
        <Text variant="flourish" align="center">
          {author}
        </Text>
        <Text variant="display" align="center" style={styles.title}>
          {chosen.title}
        </Text>
        <Text variant="small" color="secondary" align="center">
          {entryCount(total) + (answered > 0 ? ` · ${answered} answered` : '')}
        </Text>
      </Card>
      {shelves.map(([name, volumes]) => (
        <View key={name}>
          <Text variant="overline">{name}</Text>
          <View role="radiogroup" aria-label={name} style={styles.chips}>
            {volumes.map((volume) => (
              <Chip
                key={volume.title}
                role="radio"
                label={volume.title}
                selected={volume === chosen}
                onPress={() => pick(selectionKey(volume.selection))}
              />
            ))}
          </View>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: {
    gap: space.md,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingVertical: space.xl,
    borderLeftWidth: space.sm,
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
  },
  title: { paddingVertical: space.md, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.goldEdgeStrong },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingTop: space.xs },
});
