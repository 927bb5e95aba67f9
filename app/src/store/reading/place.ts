import { READING_PLACE_ID, readingPlaceKind, type ReadingPlace } from '@mens-social/core/records/reading-place';
import { create } from 'zustand';
import { tolerate } from '@/api/errors';
import { editTime } from '@/sync/clock';
import { createRecords, type Records } from '@/sync/records';

/** Where he stopped in the reader, on any of his phones. `title` is the chapter's: "Mark 5". */
export const useReadingPlace = create<{ title?: string; verse?: number }>(() => ({}));

export const readingPlacePart: Records<ReadingPlace> = createRecords(readingPlaceKind, {
  hidesRefused: true,
  expendable: true,
  onChange() {
    const [title, verse = '1'] = readingPlacePart.get(READING_PLACE_ID)?.value.split(':') ?? [];
    useReadingPlace.setState({ title, verse: parseInt(verse, 10) });
  },
});

export async function stopAt(title: string, verse: number): Promise<void> {
  const [value, known] = [`${title}:${verse}`, readingPlacePart.get(READING_PLACE_ID)];
  if (value === known?.value) return;
  const place = { value, at: editTime(known?.at), id: READING_PLACE_ID };
  await tolerate('noting his place', readingPlacePart.save([place]));
}
