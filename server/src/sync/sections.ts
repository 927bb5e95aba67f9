import type { Day } from '@mens-social/core/days';
import type { Pull, PullQuery } from '@mens-social/core/sync/schemas';
import { sql, type Expression } from 'kysely';
import type { Context } from '../context';
import { compileOnce, type Param } from '../db/compile-once';
import type { Db } from '../db/database';
import type { SignedInUser } from '../signed-in-user';
import { dayIn } from '../zones';

type VersionValues = { userId: string; now: number };

/** A subquery for one value that is cheap to read, and that changes whenever a section's content does. */
export type Version = (db: Db, param: Param<VersionValues>) => Expression<unknown>;

interface SectionRequest<Name extends string> {
  user: SignedInUser;
  cursor?: string;
  today: Day;
  /** Each version as text, or '' where its subquery found nothing. */
  versions: Record<Name, string>;
}

/** One part of the answer to `GET /sync/changes`. */
export interface Section<Answer, Name extends string = string> {
  /** Sections that use the same name share the version. */
  versions: Record<Name, Version>;
  /** Should make no query when the versions show that there is nothing to send. */
  pull(ctx: Context, request: SectionRequest<Name>): Promise<Answer>;
}

export type Sections = { [Name in keyof Pull]: Section<Pull[Name]> };

/**
 * Returns the function that answers a pull. It reads all versions in one query, before any content: a change that
 * commits in between then has a newer version, and is sent by the next pull.
 */
export function createPull(
  ctx: Context,
  sections: Record<string, Section<unknown>>,
): (user: SignedInUser, query: PullQuery) => Promise<unknown> {
  const wanted = new Map(Object.values(sections).flatMap(({ versions }) => Object.entries(versions)));
  const readVersions = compileOnce((db, param: Param<VersionValues>) =>
    db.selectNoFrom(
      [...wanted].map(([name, version]) => sql<string>`coalesce(cast(${version(db, param)} as text), '')`.as(name)),
    ),
  );
  return async (user, query) => {
    const now = ctx.now();
    const today = query.today ?? dayIn(user.timezone, now);
    const [versions = {}] = await readVersions(ctx.db, { userId: user.id, now });
    const pulled = Object.entries(sections).map(async ([name, section]) => [
      name,
      await section.pull(ctx, { user, cursor: query[name], today, versions }),
    ]);
    return Object.fromEntries(await Promise.all(pulled));
  };
}
