import { z } from 'zod';
import { cleanText, countOf } from './text';

/** NUL and unpaired surrogates: no database stores them faithfully. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const isStorable = (text: string): boolean => !UNSTORABLE.test(text);

export const idSchema = z.uuid('That id is not valid.').toLowerCase();

export const daySchema = z.iso
  .date('Use a real date, written as YYYY-MM-DD.')
  .refine((day) => day >= '1970' && day < '3000', 'That date is out of range.');

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Use an ISO 8601 time, such as 2027-01-06T07:00:00Z.',
});

export const toInstant = (ms: number): string => new Date(ms).toISOString();

/** A stored row as it is sent. */
export const dated = <Row extends { createdAt: number }>(row: Row): Omit<Row, 'createdAt'> & { createdAt: string } => ({
  ...row,
  createdAt: toInstant(row.createdAt),
});

/** The most that composing shortens text: a Greek vowel with three accents becomes one character. */
const COMPOSES_BY = 4;

/** Writing by a person: cleaned, counted as `textLength` does, and refused with a sentence that names `label`. */
export function textSchema(label: string, max: number, min = 1): z.ZodString {
  // Composing a run of accents takes time in the square of its length, so text that cannot fit is left as it is.
  const clean = (text: string): string => (text.trim().length > COMPOSES_BY * max ? text.trim() : cleanText(text));
  return z
    .string(`${label} must be text.`)
    .overwrite(clean)
    .superRefine((text, context) => {
      const { length } = [...text];
      if (!isStorable(text)) context.addIssue(`${label} has a character that cannot be stored.`);
      else if (length > max)
        context.addIssue(`${label} is ${countOf(length - max, 'character')} too long (${max} at most).`);
      else if (length < min)
        context.addIssue(min === 1 ? `${label} cannot be empty.` : `${label} needs at least ${min} characters.`);
    });
}

/** A long list inside a batch is read only up to its first bad item: describing them all would hold up the server. */
export function untilFirstFault<Item>(schema: z.ZodArray<z.ZodType<Item>>): z.ZodType<Item[]> {
  return z.preprocess((list) => {
    if (!Array.isArray(list)) return list;
    const bad = list.findIndex((item) => !z.validate(schema.element, item));
    return bad < 0 ? list : list.slice(0, bad + 1);
  }, schema);
}

export const INVALID_CURSOR = 'That cursor is not valid.';

export const cursorSchema = z.string().regex(/^[\w.:~-]{1,200}$/, INVALID_CURSOR);

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The one shape of every refusal. The message is fit to show. */
export const refusalSchema = z.object({ code: z.string(), message: z.string() });
export type Refusal = z.infer<typeof refusalSchema>;

/** What every section of a pull carries beside its data. */
export const pullPositionSchema = z.object({ cursor: z.string(), more: z.boolean() });
