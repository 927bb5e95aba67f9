import { lazyBible, readPackaged, type Book } from './bible';
import { withLayout } from './layout';

/** The printed page in order: books, chapters, paragraph marks, titles (`TXT`) and verses by their references. */
type Layout = [kind: string, value?: string | number][];

const PACKAGE_NAMES: Record<string, string> = { Psalm: 'Psalms', 'Song of Solomon': "Solomon's Song" };

/** The package marks a paragraph with `#`, and the words that print in italics with brackets. */
const plain = (text: string): string =>
  text
    .replace(/[#[\]]/g, '')
    .replaceAll("'", '’')
    .trim();

let source: { layout: Layout; texts: Record<string, string> } | undefined;

function assemble(book: string): Book {
  const { layout, texts } = (source ??= {
    layout: readPackaged<Layout>('kjv/json/layout-1769.json'),
    texts: readPackaged<Record<string, string>>('kjv/json/verses-1769.json'),
  });
  const prefix = `${PACKAGE_NAMES[book] ?? book} `;
  const chapters: Book = [];
  layout.forEach(([kind, reference], index) => {
    if (kind !== 'VERSE' || typeof reference !== 'string' || !reference.startsWith(prefix)) return;
    const [chapter = 1, number = 1] = reference.slice(prefix.length).split(':').map(Number);
    const [above, title] = layout[index - 1] ?? [];
    (chapters[chapter - 1] ??= []).push({
      number,
      text: plain(texts[reference] ?? ''),
      heading: above === 'TXT' ? plain(String(title)) : undefined,
      opensParagraph: above !== 'VERSE',
    });
  });
  return withLayout(book, chapters);
}

export const KJV = lazyBible(
  { code: 'KJV', name: 'King James Version', notice: 'The text of 1769. Public domain outside the United Kingdom.' },
  assemble,
);
