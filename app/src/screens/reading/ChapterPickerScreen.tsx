import { BOOKS, chapterCount } from '@mens-social/core/scripture/books';
import { passagesMeant } from '@mens-social/core/scripture/passage';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { BackHeader } from '@/components/common/Header';
import { Row, RowGroup } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { ScreenProps } from '@/routes/types';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { isWholeChapters, partsOf } from './reader/parts';

const TESTAMENTS = {
  'Old Testament': BOOKS.slice(0, BOOKS.indexOf('Matthew')),
  'New Testament': BOOKS.slice(BOOKS.indexOf('Matthew')),
};

const nameOf = (book: string): string => (book === 'Psalm' ? 'Psalms' : book);

function Books({
  title,
  books,
  onPick,
}: {
  title: string;
  books: string[];
  onPick: (book: string) => void;
}): ReactElement {
  return (
    <View style={styles.books}>
      <Text variant="overline" role="heading" aria-level={2} style={styles.testament}>
        {title}
      </Text>
      {books.map((book) => (
        <Chip key={book} label={nameOf(book)} onPress={() => onPick(book)} />
      ))}
    </View>
  );
}

function Chapters({ book, onPick }: { book: string; onPick: (title: string) => void }): ReactElement {
  return (
    <View style={styles.chapters}>
      {Array.from({ length: chapterCount(book) }, (_, at) => (
        <Touchable
          key={at}
          aria-label={`${book} ${at + 1}`}
          onPress={() => onPick(`${book} ${at + 1}`)}
          style={styles.chapter}
        >
          <Text variant="bodyStrong" maxFontSizeMultiplier={LABEL_GROWTH}>
            {at + 1}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** He picks a book and then a chapter, or types a reference. */
export function ChapterPickerScreen({ route, navigation }: ScreenProps<'ChapterPicker'>): ReactElement {
  const [book, setBook] = useState(BOOKS.find((name) => name === route.params?.book));
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const open = (reference: string): void => navigation.popTo('Chapter', { reference });

  const {
    parts: [first],
    fault,
  } = partsOf(typed);
  const wanted = first && (isWholeChapters(first.passage) ? first.title : first.passage.reference);
  const meant = passagesMeant(typed).map((passage) => passage.book);
  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
    setBook(undefined);
  };
  const pickBook = (name: string): void => {
    type('');
    if (chapterCount(name) === 1) open(`${name} 1`);
    else setBook(name);
  };

  const allBooks = <Button variant="text" label="All books" onPress={() => setBook(undefined)} />;
  return (
    <Screen header={<BackHeader title={book ? nameOf(book) : 'The Bible'} action={book && allBooks} />}>
      <Field
        label="Book or reference"
        placeholder="Mark 4:35"
        value={typed}
        error={error}
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={type}
        onSubmitEditing={() => (wanted ? open(wanted) : typed.trim() && setError(fault))}
      />
      {wanted && (
        <RowGroup>
          <Row icon={BookOpen} label={`Open ${wanted}`} onPress={() => open(wanted)} />
        </RowGroup>
      )}
      {book ? (
        <Chapters book={book} onPick={open} />
      ) : (
        Object.entries(TESTAMENTS).map(([title, all]) => {
          const books = meant.length > 0 ? all.filter((name) => meant.includes(name)) : all;
          return books.length > 0 && <Books key={title} title={title} books={books} onPick={pickBook} />;
        })
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  books: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  testament: { width: '100%', marginBottom: space.xs },
  chapters: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, marginHorizontal: -space.xs },
  chapter: {
    width: '18%',
    marginHorizontal: '1%',
    minHeight: sizes.touch + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.card,
  },
});
