import { format } from 'date-fns/format';
import { localMoment } from './days';
import type { Entry } from './notes-entries';
import { underMonths } from './notes-search';
import { countOf } from './text';

/** Escapes whatever Markdown would take for markup, a link or HTML, and leaves ordinary sentences as they are. */
function asPlainLine(line: string): string {
  return line
    .trim()
    .replace(/[\\`*_[\]<>|~#&$]/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

/** Two spaces at its end keep a line break. */
const asPlainText = (text: string): string =>
  text
    .split(/\r\n?|\n/)
    .map(asPlainLine)
    .join('  \n');

const asPlainLabel = (label: string): string => asPlainLine(label.replace(/\s+/g, ' '));

function entryAsMarkdown({ createdAt, text, verse, tag, pinned }: Entry): string {
  const details = [verse?.reference, tag && `Tag: ${tag}`, pinned && 'Pinned'].flatMap((detail) =>
    detail ? [asPlainLabel(detail)] : [],
  );
  const parts = [`### ${format(createdAt, 'EEEE d MMMM')}`, asPlainText(text)];
  if (details.length > 0) parts.push(`_${details.join(' · ')}_`);
  return parts.join('\n\n');
}

/** The whole notebook as a Markdown document, in the order given. */
export function notebookAsMarkdown(entries: readonly Entry[]): string {
  const sections = underMonths(entries).map((row) =>
    typeof row === 'string' ? `## ${format(localMoment(`${row}-01`), 'MMMM yyyy')}` : entryAsMarkdown(row),
  );
  return `${['# Notebook', countOf(entries.length, 'entry', 'entries'), ...sections].join('\n\n')}\n`;
}

/** One entry as a message to a friend. His tag and pin are his own filing, and stay behind. */
export function entryAsMessage({ text, verse }: Pick<Entry, 'text' | 'verse'>): string {
  return verse?.reference ? `${text}\n\nOn ${verse.reference}` : text;
}
