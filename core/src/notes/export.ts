import { format } from 'date-fns/format';
import { localMoment } from '../days';
import type { Entry } from './entries';
import { underMonths } from './search';
import { answeredOn, entryCount, type Gaps, gapsInWords, monthTitle } from './wording';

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

function entryAsMarkdown({ day, text, verse, tag, pinned, answer }: Entry): string {
  const details = [verse?.reference, tag && `Tag: ${tag}`, pinned && 'Pinned'].flatMap((detail) =>
    detail ? [asPlainLabel(detail)] : [],
  );
  const parts = [`### ${format(localMoment(day), 'EEEE d MMMM')}`, asPlainText(text)];
  if (answer) parts.push(`**${answeredOn(day, answer.date)}**${answer.text ? `  \n${asPlainText(answer.text)}` : ''}`);
  if (details.length > 0) parts.push(`_${details.join(' · ')}_`);
  return parts.join('\n\n');
}

export interface MarkdownExtras extends Gaps {
  /** Writing that is in no entry. */
  setAside?: readonly string[];
  drafts?: readonly string[];
}

const appendix = (title: string, texts: readonly string[] = []): string[] =>
  texts.length > 0 ? [`## ${title}`, texts.map(asPlainText).join('\n\n---\n\n')] : [];

/** The whole notebook as a Markdown document, in the order given. */
export function notebookAsMarkdown(entries: readonly Entry[], extras: MarkdownExtras = {}): string {
  const blocks = [
    extras.partial ? '# Notebook (partial)' : '# Notebook',
    [entryCount(entries.length), gapsInWords(extras)].filter(Boolean).join('. '),
    ...underMonths(entries).map((row) => (typeof row === 'string' ? `## ${monthTitle(row)}` : entryAsMarkdown(row))),
    ...appendix('Set aside', extras.setAside),
    ...appendix('Drafts', extras.drafts),
  ];
  return `${blocks.join('\n\n')}\n`;
}

/** One entry as a message to a friend. His tag and pin are his own filing, and stay behind. */
export function entryAsMessage({ text, verse }: Pick<Entry, 'text' | 'verse'>): string {
  return verse?.reference ? `${text}\n\nOn ${verse.reference}` : text;
}
