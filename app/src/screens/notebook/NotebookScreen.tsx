import { countNotebook } from '@mens-social/core/notes/entries';
import { type NotebookRow, PINNED, pinnedFirst } from '@mens-social/core/notes/search';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FloatingButton } from '@/components/common/FloatingButton';
import { TabHeader } from '@/components/common/Header';
import { KEYBOARD_SCROLLING, Screen, useContentPadding } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { useNotes } from '@/hooks/useNotes';
import { useToday } from '@/sync/clock';
import { useLocked } from '@/store/notes/lock';
import type { NotebookState } from '@/store/notes/notebook';
import { useConnection } from '@/sync/pull';
import { usePosition } from '@/sync/records-pull';
import { space } from '@/theme';
import { EntryRow } from './EntryRow';
import { LockedScreen } from './LockedScreen';
import { NotebookTop } from './NotebookTop';
import { NotebookUnread } from './NotebookUnread';
import { useDayJump } from './useDayJump';
import { type NotebookFilter, useNotebookFilter } from './useNotebookFilter';
import { monthHeading } from '@/components/notes/wording';

const rowKey = (row: NotebookRow): string => (typeof row === 'string' ? row : row.id);
const rowType = (row: NotebookRow): string => (typeof row === 'string' ? 'month' : 'entry');
/** Holding a row in place would hide a new entry above it, and jolt the list at each search. */
const NO_ANCHOR = { disabled: true };
/** A screenful in one pass of layout, where the list would take several. */
const FIRST_ROWS = { initialDrawBatchSize: 5 };
const DRAW_AHEAD = 400;
const LARGE_NOTEBOOK = 500;

export function NotebookScreen(): ReactElement {
  const navigation = useNavigation();
  if (!useLocked()) return <EntryList />;
  const write = (
    <Button variant="outlined" compact label="Write" icon={Plus} onPress={() => navigation.navigate('NoteEditor')} />
  );
  return <LockedScreen header={<TabHeader title="Notebook" overline="Locked" action={write} />} />;
}

function EntryList(): ReactElement {
  const navigation = useNavigation();
  const notebook = useNotes();
  const today = useToday();
  const counts = useMemo(() => countNotebook(notebook.entries), [notebook.entries]);
  const filter = useNotebookFilter(notebook.entries, counts);
  const { matches, words, passages, clear } = filter;
  const rows = useMemo(() => pinnedFirst(matches), [matches]);
  const list = useRef<FlashListRef<NotebookRow>>(null);
  useScrollToTop(list);
  const padding = useContentPadding({ floating: true });
  const [shownDay, jumpTo] = useDayJump(list, rows);
  // A large notebook draws its visible rows first, and adds their swipe gestures and the rows below afterwards.
  const drawn = useDeferredValue(notebook.status === 'ready', false) || counts.total < LARGE_NOTEBOOK;

  const renderRow = useCallback(
    ({ item }: { item: NotebookRow }) =>
      typeof item === 'string' ? (
        <Text variant="heading" role="heading" aria-level={2} style={styles.month}>
          {item === PINNED ? item : monthHeading(item, today)}
        </Text>
      ) : (
        <EntryRow
          entry={item}
          words={words}
          verseText={words.length > 0 ? passages.get(item.verse?.reference ?? '')?.text : undefined}
          feature={item.day === shownDay}
          swipes={drawn}
        />
      ),
    [today, words, passages, shownDay, drawn],
  );

  const writeButton = useMemo(() => {
    function write(): void {
      navigation.navigate('NoteEditor');
      // The new entry will be in view when he comes back.
      clear();
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
    return <FloatingButton label="Write" icon={Plus} onPress={write} />;
  }, [navigation, clear]);

  // The list costs as much to lay out empty as full, so it waits for its rows.
  if (notebook.status === 'loading')
    return (
      <Screen
        scroll={false}
        header={<TabHeader title="Notebook" overline="For your eyes only" />}
        floating={writeButton}
      >
        <NotebookUnread status={notebook.status} />
      </Screen>
    );
  return (
    <Screen scroll={false} floating={writeButton}>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={rowKey}
        getItemType={rowType}
        drawDistance={drawn ? DRAW_AHEAD : 0}
        ListHeaderComponent={<NotebookTop entries={notebook.entries} counts={counts} filter={filter} onJump={jumpTo} />}
        ListEmptyComponent={
          <View style={styles.month}>
            <NoRows notebook={notebook} filter={filter} />
          </View>
        }
        overrideProps={FIRST_ROWS}
        maintainVisibleContentPosition={NO_ANCHOR}
        {...KEYBOARD_SCROLLING}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

function NoRows({ notebook, filter }: { notebook: NotebookState; filter: NotebookFilter }): ReactElement {
  const online = useConnection((connection) => connection.online);
  const { status, entries } = notebook;
  const everPulled = usePosition((position) => position.everComplete);
  if (status !== 'ready' || (entries.length === 0 && !everPulled && online)) return <NotebookUnread status={status} />;
  if (entries.length > 0)
    return (
      <EmptyState
        icon={SearchX}
        title="No entries match"
        message="Try fewer words, or look through the whole notebook."
        action={{ label: 'Show all entries', onPress: filter.clear }}
      />
    );
  return (
    <EmptyState
      alone
      icon={everPulled ? NotebookPen : CloudOff}
      title="Write what God told you today"
      message={
        everPulled
          ? 'One or two sentences are enough. No other member ever sees them.'
          : 'You can write now. Any earlier entries will appear once you are online.'
      }
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: space.sm, paddingBottom: space.sm + space.xs },
});
