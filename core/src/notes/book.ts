import { format } from 'date-fns/format';
import { localMoment } from '../days';
import type { Entry } from './entries';
import type { Passages } from './passages';
import { underMonths } from './search';
import { answeredOn, entryCount, type Gaps, gapsInWords, longDate, monthTitle } from './wording';

export interface Book extends Gaps {
  title: string;
  author: string;
  /** Newest first, as the notebook holds them. The book tells them in order. */
  entries: readonly Entry[];
  passages: Passages;
}

const escaped = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Every piece of text enters the page here, escaped, and with a direction that stays inside its own block. */
const block = (tag: string, kind: string, text: string | false | null | undefined): string =>
  text ? `<${tag} class="${kind}" dir="auto">${escaped(text)}</${tag}>` : '';

function verseOf({ verse }: Entry, passages: Passages): string {
  if (!verse?.reference) return '';
  const passage = passages.get(verse.reference);
  const source = passage ? `${verse.reference} · ${passage.translation}` : verse.reference;
  return `<blockquote>${block('p', 'verse', passage?.text)}${block('p', 'source', source)}</blockquote>`;
}

function entryOf(entry: Entry, passages: Passages): string {
  const { day, text, tag, answer } = entry;
  const date = localMoment(day);
  const margin = block('p', 'day', format(date, 'd')) + block('p', 'weekday', format(date, 'MMM · EEE'));
  const answered = answer && block('p', 'answered', answeredOn(day, answer.date)) + block('p', 'words', answer.text);
  return `<article><header>${margin}${block('p', 'tag', tag)}</header><div>${verseOf(entry, passages)}${block('p', 'words', text)}${answered ? `<aside>${answered}</aside>` : ''}</div></article>`;
}

function titlePageOf({ title, author, entries, ...gaps }: Book): string {
  const span = new Set([entries.at(-1), entries[0]].flatMap((entry) => (entry ? [longDate(entry.day)] : [])));
  const answered = entries.filter(({ answer }) => answer).length;
  return [
    block('p', 'owner', 'From the notebook of'),
    block('p', 'author', author),
    block('h1', 'title', title),
    block('p', 'span', [...span].join(' to ')),
    block('p', 'span', entryCount(entries.length) + (answered ? ` · ${answered} answered` : '')),
    block('p', 'span', gapsInWords(gaps)),
  ].join('');
}

/** A page to print, which runs no script and loads nothing. */
export function bookAsHtml(book: Book, stylesheet: string): string {
  const pages = underMonths([...book.entries].reverse()).map((row) =>
    typeof row === 'string' ? block('h2', 'month', monthTitle(row)) : entryOf(row, book.passages),
  );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(`Notebook, ${book.title}`)}</title><style>${stylesheet}</style></head>
<body><section class="cover">${titlePageOf(book)}</section><main>
${pages.join('\n')}
</main></body></html>`;
}
