import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { toInstant } from '@mens-social/core/wire';
import type { Context } from '../context';
import type { PersonalData } from '../users/personal-data';

const isSliced = (section: unknown): section is AsyncIterable<unknown[]> => Symbol.asyncIterator in Object(section);

async function* listText(slices: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const items of slices) {
    if (items.length > 0) {
      yield separator + JSON.stringify(items).slice(1, -1);
      separator = ',';
    }
    // SQLite answers without leaving the event loop's turn, which would keep other requests waiting.
    await setImmediate();
  }
  yield ']';
}

async function* documentText(ctx: Context, parts: PersonalData[], userId: string): AsyncGenerator<string> {
  yield `{"exportedAt":"${toInstant(ctx.now())}"`;
  for (const part of parts.toReversed()) {
    const named = Object.entries(part.collect(ctx, userId));
    for (const [name, section] of await Promise.all(named.map((entry) => Promise.all(entry)))) {
      yield `,${JSON.stringify(name)}:`;
      if (isSliced(section)) yield* listText(section);
      else yield JSON.stringify(section ?? null);
    }
  }
  yield '}';
}

/** One JSON document, read from the database no faster than he downloads it. */
export const exportAccount = (ctx: Context, parts: PersonalData[], userId: string): Readable =>
  Readable.from(documentText(ctx, parts, userId), { objectMode: false });
