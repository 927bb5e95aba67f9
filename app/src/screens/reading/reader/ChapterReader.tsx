import { chapterAfter, chapterBefore } from '@mens-social/core/scripture/books';
import { useNavigation } from '@react-navigation/native';
import debounce from 'lodash.debounce';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { Icon } from '@/components/common/icon';
import { IconButton } from '@/components/common/IconButton';
import { useChapters } from '@/hooks/useScripture';
import { stopAt, useReadingPlace } from '@/store/reading/place';
import { colors, radius, sizes } from '@/theme';
import type { PageProps } from './Page';
import { isWholeChapters, type Part } from './parts';
import { Reader } from './Reader';

/** His place is saved once the page has been still for this long. */
const STILL_MS = 1500;

/** Opens a chapter where he stopped in it, and keeps his place as he reads. With no title it does neither. */
function usePlaceIn(title: string | undefined): PageProps {
  const [resumeAt] = useState(() => {
    const place = useReadingPlace.getState();
    return place.title === title ? place.verse : 1;
  });
  const isHeld = Boolean(useChapters(title ? [title] : []).value);
  const onReach = useMemo(() => debounce((verse: number) => title && void stopAt(title, verse), STILL_MS), [title]);
  useEffect(() => {
    if (isHeld) onReach(resumeAt ?? 1);
    return () => void onReach.flush();
  }, [isHeld, onReach, resumeAt]);
  return title ? { resumeAt, onReach } : {};
}

function TurnButton({ icon, label, to }: { icon: Icon; label: string; to: string | null }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <IconButton
      repeats
      icon={icon}
      color="text"
      label={to ? `${label}: ${to}` : label}
      disabled={!to}
      onPress={() => to && navigate('Chapter', { reference: to })}
      style={styles.turn}
    />
  );
}

/** Whole chapters. A look at some verses in their chapter does not move his place, until he turns the page. */
export function ChapterReader({ parts, first }: { parts: Part[]; first: Part }): ReactElement {
  const { navigate } = useNavigation();
  const { title, chapter, passage } = first;
  const last = parts.at(-1) ?? first;
  const place = usePlaceIn(isWholeChapters(passage) ? title : undefined);
  const footer = (
    <Card style={styles.bar}>
      <TurnButton icon={ChevronLeft} label="Previous chapter" to={chapterBefore(passage.book, chapter)} />
      <Button
        variant="text"
        icon={List}
        label="Books and chapters"
        onPress={() => navigate('ChapterPicker', { book: passage.book })}
        style={styles.books}
      />
      <TurnButton icon={ChevronRight} label="Next chapter" to={chapterAfter(last.passage.book, last.chapter)} />
    </Card>
  );
  return <Reader title={title} parts={parts} footer={footer} {...place} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  turn: { width: sizes.control, height: sizes.control },
  books: { flex: 1, paddingHorizontal: 0 },
});
