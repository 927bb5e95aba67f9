import type { Day } from '@mens-social/core/days';
import { typedReferenceSchema } from '@mens-social/core/notes/references';
import type { VerseLink } from '@mens-social/core/records/note';
import { passageOrNone, passagesMeant, sharesVerses } from '@mens-social/core/scripture/passage';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { useNotes } from '@/hooks/useNotes';
import { listedGroups } from '@/queries/groups';
import { useReading } from '@/store/reading/reads';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';

const MOST_SHOWN = 5;
/** How many of his latest entries, and of his latest days read, offer their passages. */
const RECENT = 10;

interface Suggestion {
  link: VerseLink;
  source?: string;
}

interface Props {
  /** The day of writing. */
  day: Day;
  /** The verse that he has just taken off, so that he can put it back. */
  removed: VerseLink | null;
  typed: string;
  /** He has tried to save. Until then, a half-typed reference is no fault. */
  showsError: boolean;
  onType: (typed: string) => void;
  onPick: (verse: VerseLink) => void;
}

/** The day's verse once he has read it, his groups' passages, and then what he lately wrote on or read. */
function useSuggestions(day: Day): Suggestion[] {
  const reads = useReading((reading) => reading.reads);
  const { entries } = useNotes();
  const today = useToday();
  return useMemo(() => {
    const read = (date: Day): VerseLink => ({ date, reference: reads[date] ?? null });
    const passages = listedGroups().flatMap(
      ({ readings }) => readings?.find(({ date }) => date === day)?.passages ?? [],
    );
    const written = entries.slice(0, RECENT).flatMap(({ day, verse }) => (verse ? { day, link: verse } : []));
    const served = Object.keys(reads)
      .sort()
      .slice(-RECENT)
      .map((day) => ({ day, link: read(day) }));
    return [
      { link: read(day), source: day === today ? 'Today' : undefined },
      ...passages.map((reference) => ({ link: { date: null, reference }, source: 'Group' })),
      ...[...served, ...written].sort((a, b) => b.day.localeCompare(a.day)),
    ];
  }, [reads, entries, day, today]);
}

function narrowed(suggestions: Suggestion[], typed: string): Suggestion[] {
  if (!typed.trim()) return suggestions;
  const meant = passagesMeant(typed);
  return suggestions.filter(({ link }) => {
    const passage = passageOrNone(link.reference ?? '');
    return passage && meant.some((one) => sharesVerses(one, passage));
  });
}

/** Takes any reference. Return or a tap on a suggestion links it, and so does saving the entry. */
export function VerseField({ day, removed, typed, showsError, onType, onPick }: Props): ReactElement {
  const [submitted, setSubmitted] = useState<string>();
  const { data: reference, error } = typedReferenceSchema.safeParse(typed);
  const own = reference ? [{ link: { date: null, reference } }] : [];
  const offered: Suggestion[] = [...own, ...narrowed(useSuggestions(day), typed)];
  if (removed && !typed) offered.unshift({ link: removed });
  const shown = offered
    .filter(({ link }, at) => link.reference && offered.findIndex((o) => o.link.reference === link.reference) === at)
    .slice(0, MOST_SHOWN);

  return (
    <>
      <Field
        label="Verse (optional)"
        placeholder="Mark 1:35"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={typed}
        error={typed.trim() && (showsError || submitted === typed) ? error?.issues[0]?.message : undefined}
        onChangeText={onType}
        onSubmitEditing={() => (reference ? onPick({ date: null, reference }) : setSubmitted(typed))}
      />
      {shown.length > 0 && (
        <View role="group" aria-label="Suggested verses" style={styles.chips}>
          {shown.map(({ link, source }) => (
            <Chip
              key={link.reference}
              label={[source, link.reference].filter(Boolean).join(' · ')}
              onPress={() => onPick(link)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
