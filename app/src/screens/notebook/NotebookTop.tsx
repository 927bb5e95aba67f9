import type { Day } from '@mens-social/core/days';
import type { Entry, NotebookCounts } from '@mens-social/core/notes/entries';
import { entryCount } from '@mens-social/core/notes/wording';
import { useNavigation } from '@react-navigation/native';
import BookText from 'lucide-react-native/icons/book-text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Tags from 'lucide-react-native/icons/tags';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { type MenuAction, useMenu } from '@/components/common/menu';
import { SearchField } from '@/components/common/SearchField';
import { lockNow, useNoteLock } from '@/store/notes/lock';
import { space } from '@/theme';
import { DraftCards } from './DraftCards';
import { EntryCalendar } from './EntryCalendar';
import { exportNotebook } from './exports';
import { FilterChips } from './FilterChips';
import { OnThisDayCard } from './OnThisDayCard';
import { SetAsideCards } from './SetAsideCards';
import { UnsentNotice } from './UnsentNotice';
import type { NotebookFilter } from './useNotebookFilter';

interface Props {
  entries: readonly Entry[];
  counts: NotebookCounts;
  filter: NotebookFilter;
  onJump: (day: Day) => void;
}

// A save changes the count and the chips. The other parts are memoised so that it does not draw them again.
const Search = memo(SearchField);

/** Everything above the first entry. It scrolls away with the list. */
export function NotebookTop({ entries, counts, filter, onJump }: Props): ReactElement {
  const [calendarOpen, setCalendarOpen] = useState(false);
  const written = counts.total > 0;
  const total = entryCount(counts.total);
  const tools = useMemo(
    () => (
      <View style={styles.tools}>
        {written && (
          <IconButton
            icon={CalendarDays}
            label="Calendar"
            aria-expanded={calendarOpen}
            color={calendarOpen ? 'gold' : undefined}
            onPress={() => setCalendarOpen(!calendarOpen)}
          />
        )}
        <NotebookMenu written={written} />
      </View>
    ),
    [written, calendarOpen],
  );
  return (
    <View style={styles.top}>
      <TabHeader
        title="Notebook"
        overline={!written ? 'For your eyes only' : filter.active ? `${filter.matches.length} of ${total}` : total}
        action={tools}
      />
      <UnsentNotice />
      {written && (
        <Search
          label="Search"
          placeholder="Words, a verse or a date"
          value={filter.query}
          onChangeText={filter.search}
        />
      )}
      <FilterChips counts={counts} chosen={filter.chip} onChoose={filter.choose} />
      {written && calendarOpen && <EntryCalendar entries={filter.matches} onPick={onJump} />}
      <SetAsideCards />
      <DraftCards />
      {!filter.active && <OnThisDayCard entries={entries} />}
    </View>
  );
}

function NotebookMenu({ written }: { written: boolean }): ReactElement {
  const navigation = useNavigation();
  const openMenu = useMenu();
  const hasPin = useNoteLock((lock) => lock.pin !== undefined);
  const forEntries: MenuAction[] = [
    { label: 'Print a book', icon: BookText, value: () => navigation.navigate('NotebookBook') },
    { label: 'Export notebook', icon: FileDown, value: exportNotebook },
    { label: 'Manage tags', icon: Tags, value: () => navigation.navigate('Tags') },
  ];
  const options: MenuAction[] = [
    ...(written ? forEntries : []),
    { label: 'Notebook lock', icon: KeyRound, value: () => navigation.navigate('NotebookLock') },
    ...(hasPin ? [{ label: 'Lock now', icon: Lock, value: lockNow }] : []),
  ];
  return (
    <IconButton icon={Ellipsis} label="Notebook options" onPress={() => openMenu({ title: 'Notebook', options })} />
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm + space.xs, paddingTop: space.md },
  tools: { flexDirection: 'row' },
});
