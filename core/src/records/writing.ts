import { z } from 'zod';
import { byEditTime, isSame, later, stamped } from './kind';

/** The most texts that wait beside one field, and the most phones that have written in it. */
export const SET_ASIDE_PER_FIELD = 20;
export const WRITERS_PER_FIELD = 200;

/** The writer of every write that names no version. Each of its texts therefore replaces its earlier ones. */
const PLAIN = '';

/** One thing that he wrote. Its version is `WRITER.COUNT`; with none given, the plain writer's, counted by `at`. */
export interface TextVersion<Value> {
  value: Value | null;
  at: number;
  version?: string;
}

/**
 * A field whose words are never lost unseen. It shows its latest text and sets the others aside.
 * A writer's counts only rise, so one version stands for all of that writer's earlier ones. A copy that has met a
 * version and does not hold it has replaced or discarded it.
 */
export interface Writing<Value> extends TextVersion<Value> {
  setAside?: TextVersion<Value>[];
  /** Each writer's latest version, where no text here already tells it. */
  met?: string[];
}

export const UNWRITTEN = { value: null, at: 0 };

const versionSchema = z.string().regex(/^[0-9a-f]{0,12}\.\d{1,15}$/);

export function writingSchema<Value>(value: z.ZodType<Value>): z.ZodType<Writing<Value>> {
  const text = stamped(value.nullable()).extend({ version: versionSchema.optional() });
  return text.extend({
    setAside: z
      .array(text)
      .max(5 * SET_ASIDE_PER_FIELD)
      .optional(),
    met: z
      .array(versionSchema)
      .max(2 * WRITERS_PER_FIELD)
      .optional(),
  });
}

export const versionOf = ({ version, at }: TextVersion<unknown>): string => version ?? `${PLAIN}.${at}`;

const writerOf = (version: string): string => version.slice(0, version.indexOf('.'));
const countOf = (version: string): number => Number(version.slice(version.indexOf('.') + 1));

export const versionsOf = <Value>({ value, at, version, setAside = [] }: Writing<Value>): TextVersion<Value>[] => [
  { value, at, version },
  ...setAside,
];

type Counts = Map<string, number>;

function countsMet(...writings: Writing<unknown>[]): Counts {
  const counts: Counts = new Map();
  for (const version of writings.flatMap((writing) => [...versionsOf(writing).map(versionOf), ...(writing.met ?? [])]))
    counts.set(writerOf(version), Math.max(counts.get(writerOf(version)) ?? 0, countOf(version)));
  return counts;
}

function assemble<Value>(texts: TextVersion<Value>[], counts: Counts): Writing<Value> {
  const newestFirst = [...texts].sort((a, b) => byEditTime(b, a) || (versionOf(a) < versionOf(b) ? 1 : -1));
  const [shown = UNWRITTEN, ...others] = newestFirst;
  const setAside = others.filter(({ value }) => value !== null);
  const held = [shown, ...setAside].map(versionOf);
  const met = [...counts]
    .flatMap(([writer, count]) => (count > 0 ? `${writer}.${count}` : []))
    .filter((version) => !held.includes(version));
  return { ...shown, ...(setAside.length > 0 && { setAside }), ...(met.length > 0 && { met: met.sort() }) };
}

/** Those of `own` texts that `other` holds too, or has never met. */
function survivors<Value>(own: Writing<Value>, other: Writing<Value>): [string, TextVersion<Value>][] {
  const met = countsMet(other);
  const held = new Map(versionsOf(other).map((text) => [versionOf(text), text]));
  return versionsOf(own).flatMap((text): [string, TextVersion<Value>][] => {
    const version = versionOf(text);
    const twin = held.get(version);
    // Of two times for one version, the earlier is the one that the server capped.
    if (twin) return [[version, twin.at === text.at ? later(text, twin) : twin.at < text.at ? twin : text]];
    return countOf(version) > (met.get(writerOf(version)) ?? 0) ? [[version, text]] : [];
  });
}

export function mergeWritings<Value>(known: Writing<Value>, incoming: Writing<Value>): Writing<Value> {
  if (isSame(known, incoming)) return known;
  const texts = new Map([...survivors(known, incoming), ...survivors(incoming, known)]);
  // Two phones that each discarded what the other showed must still be left with a text.
  if (texts.size === 0) return later(known, incoming);
  return assemble([...texts.values()], countsMet(known, incoming));
}

function otherThan<Value>(writing: Writing<Value>, version: string): TextVersion<Value>[] {
  const texts = versionsOf(writing);
  const named = texts.find((text) => versionOf(text) === version);
  return texts.filter(({ value }) => !named || !isSame(value, named.value));
}

/** Puts `value` in place of the version that he saw, which is the one shown unless he names another. */
export function rewrite<Value>(
  writing: Writing<Value>,
  value: Value | null,
  at: number,
  writer = PLAIN,
  saw = versionOf(writing),
): Writing<Value> {
  const counts = countsMet(writing);
  const count = Math.max(at, (counts.get(writer) ?? 0) + 1);
  const version = writer === PLAIN && count === at ? undefined : `${writer}.${count}`;
  return assemble([{ value, at, version }, ...otherThan(writing, saw)], counts.set(writer, count));
}

/** What is set aside and says something that no newer text does, newest first. */
export const offered = <Value>(writing: Writing<Value>): TextVersion<Value>[] =>
  versionsOf(writing).filter(
    ({ value }, place, all) => place > 0 && all.findIndex((other) => isSame(other.value, value)) === place,
  );

export function discard<Value>(writing: Writing<Value>, version: string): Writing<Value> {
  const isOffered = offered(writing).some((text) => versionOf(text) === version);
  return isOffered ? assemble(otherThan(writing, version), countsMet(writing)) : writing;
}
