import type { Day } from '@mens-social/core/days';
import type { VerseLink } from '@mens-social/core/records/note';
import BookOpen from 'lucide-react-native/icons/book-open';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MonthCalendar } from '../../components/MonthCalendar';
import { shortDate } from '../../components/note/wording';
import { Row, RowGroup } from '../../components/Rows';
import { Text } from '../../components/Text';
import { useReading } from '../../store/reading';
import { useToday } from '../../sync/clock';
import { space } from '../../theme';

const RECENT_DAYS = 3;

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
      {open && <DaysRead onPick={onPick} />}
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
