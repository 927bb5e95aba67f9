import type { Day } from '@mens-social/core/days';
import type { VerseLink } from '@mens-social/core/records/note';
import { foldText } from '@mens-social/core/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { openingOf, shortDate } from '@/components/notes/wording';
import { Row, RowGroup } from '@/components/common/Rows';
import { SearchField } from '@/components/common/SearchField';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { useKeptVerses } from '@/store/reading/kept-verses';
import { useReading } from '@/store/reading/reads';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';

const RECENT_DAYS = 3;
const KEPT_SHOWN = 8;
const SOURCES = [
  { value: 'read', label: 'Days read' },
  { value: 'kept', label: 'Kept' },
] as const;

interface Choosing {
  onPick: (verse: VerseLink) => void;
}

interface Props extends Choosing {
  /** The day of writing, whose verse is one tap away. */
  day: Day;
  /** The verse that he has just taken off, which is offered in its place. */
  removed: VerseLink | null;
}

export function VersePicker({ day, removed, onPick }: Props): ReactElement {
  const served = useReading((reading) => reading.reads[day]);
  const [open, setOpen] = useState(false);
  const [source, setSource] = useState<'read' | 'kept'>('read');
  const nearest = removed ?? (served ? { date: day, reference: served } : null);

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <>
      <View style={styles.buttons}>
        {nearest && (
          <Button
            variant="text"
            compact
            icon={Link}
            label={`Link ${nearest.reference ?? 'the verse'}`}
            onPress={() => onPick(nearest)}
          />
        )}
        <Button variant="text" compact icon={BookOpen} label="Attach a verse" aria-expanded={open} onPress={toggle} />
      </View>
      {open && <Segmented role="tab" label="Verses" options={SOURCES} value={source} onChange={setSource} />}
      {open && (source === 'read' ? <DaysRead onPick={onPick} /> : <KeptVerses onPick={onPick} />)}
    </>
  );
}

function DaysRead({ onPick }: Choosing): ReactElement {
  const reads = useReading((reading) => reading.reads);
  const today = useToday();
  const recent = Object.keys(reads).sort().slice(-RECENT_DAYS).reverse();
  const isRead = (date: Day): boolean => date in reads;
  const pick = (date: Day): void => onPick({ date, reference: reads[date] ?? null });
  if (recent.length === 0) return <Text color="secondary">Serve the coffee on Today, and its verse will be here.</Text>;
  return (
    <>
      <RowGroup>
        {recent.map((date) => (
          <Row
            key={date}
            label={reads[date] ?? ''}
            value={shortDate(date, today)}
            trailing={false}
            onPress={() => pick(date)}
          />
        ))}
      </RowGroup>
      <MonthCalendar today={today} isFilled={isRead} filledLabel="read" canPress={isRead} onPressDay={pick} />
    </>
  );
}

function KeptVerses({ onPick }: Choosing): ReactElement {
  const kept = useKeptVerses();
  const [query, setQuery] = useState('');
  if (kept.length === 0) return <Text color="secondary">Verses that you keep as you read will be here.</Text>;
  const found = kept.filter(({ reference, text }) => foldText(`${reference} ${text}`).includes(foldText(query.trim())));
  return (
    <>
      {kept.length > KEPT_SHOWN && (
        <SearchField label={`Search all ${kept.length}`} value={query} onChangeText={setQuery} />
      )}
      <RowGroup>
        {found.length === 0 && <Row label="No kept verse matches" />}
        {found.slice(0, KEPT_SHOWN).map(({ reference, text }) => (
          <Row
            key={reference}
            label={reference}
            detail={openingOf(text)}
            trailing={false}
            onPress={() => onPick({ date: null, reference })}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
