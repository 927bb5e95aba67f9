import type { Book } from './bible';
import { WEB } from './web';

/**
 * Fills in the layout that a book does not mark, from the same verses of the WEB: poetry if the book has none, and
 * paragraphs in a chapter that has only one. The KJV marks no poetry, and no paragraph after Acts.
 */
export function withLayout(name: string, book: Book): Book {
  const marksPoetry = book.flat().some(({ poetry }) => poetry);
  return book.map((verses, index) => {
    const marksParagraphs = verses.slice(1).some(({ opensParagraph }) => opensParagraph);
    if (marksPoetry && marksParagraphs) return verses;
    const inWeb = new Map(WEB.book(name)[index]?.map((verse) => [verse.number, verse]));
    return verses.map((verse) => {
      const model = inWeb.get(verse.number);
      const opensParagraph = verse.opensParagraph || (!marksParagraphs && !!model?.opensParagraph);
      if (marksPoetry || !model?.poetry) return { ...verse, opensParagraph };
      // A verse that leads into its poetry keeps its first line as prose.
      const poetry = [...verse.text.split('\n').keys()].slice(model.poetry.includes(0) ? 0 : 1);
      return { ...verse, opensParagraph, poetry: poetry.length ? poetry : undefined };
    });
  });
}
