import { z } from 'zod';
import { pullPositionSchema } from '../wire';

export const PASSAGES_PER_CALL = 50;

/** The translation that supplies whatever another lacks. */
export const FALLBACK_TRANSLATION = 'WEB';

const translationSchema = z.object({
  /** What labels a text, and what the setting holds: "KJV". */
  code: z.string(),
  name: z.string(),
  /** The publisher's copyright line. */
  notice: z.string(),
});
export type Translation = z.infer<typeof translationSchema>;

export const excerptSchema = z.object({ reference: z.string(), text: z.string(), translation: z.string() });
export type Excerpt = z.infer<typeof excerptSchema>;

/** A passage in each translation that has it, by code. Text that the editor typed has none. */
const textsSchema = z.record(z.string(), z.string());
export type Texts = z.infer<typeof textsSchema>;

export const parallelExcerptSchema = excerptSchema.extend({ texts: textsSchema });
export type ParallelExcerpt = z.infer<typeof parallelExcerptSchema>;

export const parallelVerseSchema = parallelExcerptSchema.extend({ date: z.string(), reflection: z.string() });
export type ParallelVerse = z.infer<typeof parallelVerseSchema>;

/** The translations on offer, and marks by which a phone knows that the Scripture it holds is out of date. */
export const catalogueSchema = z.object({
  translations: z.array(translationSchema),
  defaultTranslation: z.string(),
  /** Changes with the Bibles, their default and the starter year. */
  edition: z.string(),
  /** By `YYYY-MM`. Each changes when the editor changes a day of that month. */
  monthEditions: z.record(z.string(), z.string()),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

/** The excerpt in the wanted translation, else in the fallback, else as it is. */
export function inTranslation<Shown extends Excerpt>(excerpt: Shown, wanted: string, texts: Texts): Shown {
  for (const translation of [wanted, FALLBACK_TRANSLATION]) {
    const text = texts[translation];
    if (text) return { ...excerpt, text, translation };
  }
  return excerpt;
}

const chapterVerseSchema = z.object({
  number: z.int(),
  /** Where a translation joins verses, the last of them. */
  through: z.int().optional(),
  /** Poetry has a line break between its lines. */
  text: z.string(),
  /** Which lines of `text`, counted from 0, are poetry. Any other line after the first opens a paragraph. */
  poetry: z.array(z.int()).optional(),
  /** A section's or a psalm's title, or the letter over a stanza. */
  heading: z.string().optional(),
  opensParagraph: z.boolean(),
});
export type ChapterVerse = z.infer<typeof chapterVerseSchema>;

export const chapterSchema = z.object({
  title: z.string(),
  translation: z.string(),
  verses: z.array(chapterVerseSchema),
  /** The numbers of the verses that the reference names. */
  highlighted: z.array(z.int()),
});
export type Chapter = z.infer<typeof chapterSchema>;

/** The chapter in which a passage begins, and those that it runs on into. */
export const chaptersSchema = chapterSchema.extend({
  following: z.array(chapterSchema).optional(),
  /** The chapters before and after all of these, as references. Null at the Bible's two ends. */
  previous: z.string().nullish(),
  next: z.string().nullish(),
});
export type Chapters = z.infer<typeof chaptersSchema>;

/** With the plan come its months and chapters, each of them once. */
export const scripturePullSchema = pullPositionSchema.extend({
  /** Null when nothing here has changed. */
  catalogue: catalogueSchema.nullable(),
  months: z.record(z.string(), z.object({ verses: z.array(parallelVerseSchema) })),
  /** By reference, for a reader of `translation`. */
  chapters: z.record(z.string(), chaptersSchema),
  translation: z.string(),
});
