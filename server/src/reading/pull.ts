import { hash } from 'node:crypto';
import { addDays, MINUTE_MS, type Day } from '@mens-social/core/days';
import { DAYS_AHEAD } from '@mens-social/core/reading/schemas';
import { settingKind } from '@mens-social/core/records/setting';
import type { Catalogue } from '@mens-social/core/scripture/schemas';
import type { Pull } from '@mens-social/core/sync/schemas';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { findBible, loadLibrary } from '../bibles/library';
import type { Context } from '../context';
import { epochVersion } from '../sync/epoch';
import { recordIn } from '../sync/queries';
import type { Section, Version } from '../sync/sections';
import { plannedDays } from './plan';
import { catalogueOf, chaptersOf } from './scripture';
import { versesOfMonth } from './service';
import { translate, type BibleChoice } from './translate';

type VersionName = 'epoch' | 'verseMonths' | 'bibles' | 'defaultBible' | 'translationSetting';

/** Everything in the database that the two sections depend on. */
const versions: Record<VersionName, Version> = {
  epoch: epochVersion,
  verseMonths: (db) => db.selectFrom('verseMonths').select(sql`string_agg("edition", '' order by "month")`.as('all')),
  bibles: (db) => db.selectFrom('bibles').select(sql`string_agg("id", '' order by "id")`.as('all')),
  defaultBible: (db) => db.selectFrom('defaultBible').select('code'),
  translationSetting: (db, param) =>
    db
      .selectFrom('records')
      .select('json')
      .where('userId', '=', param('userId'))
      .where('kind', '=', sql.lit(settingKind.name))
      .where('id', '=', sql.lit('translation')),
};

/** What is the same for every user with the same day and translation. */
interface ComingDays {
  plan: Pull['plan']['plan'];
  planCursor: string;
  choice: BibleChoice;
  catalogue: Catalogue;
  translation: string;
  /** The months and chapters that the coming days need, each with a hash that stands for it in the cursor. */
  months: [month: string, hash: string][];
  chapters: [reference: string, hash: string][];
  scriptureCursor: string;
}

const hashOf = (content: object, length = 16): string =>
  hash('sha256', JSON.stringify(content), 'base64url').slice(0, length);

async function buildComingDays(ctx: Context, today: Day, wanted: string): Promise<ComingDays> {
  // The plan begins yesterday, for a man who flies west.
  const [from, to] = [addDays(today, -1), addDays(today, DAYS_AHEAD)];
  const [days, library] = await Promise.all([plannedDays(ctx, ctx.db, from, to), loadLibrary(ctx.db)]);
  const choice = { library, chosen: findBible(library, wanted) };
  const plan = { from, to, verses: days.flatMap(({ verse }) => (verse ? translate(verse, choice) : [])) };

  const catalogue = await catalogueOf(ctx, library);
  const translation = choice.chosen?.code ?? catalogue.defaultTranslation;
  const withHash = (name: string, version = ''): [string, string] => [
    name,
    hashOf([catalogue.edition, name, version], 8),
  ];
  const ahead = days.slice(1);
  const months = [...new Set(ahead.map(({ date }) => date.slice(0, 7)))].map((month) =>
    withHash(month, catalogue.monthEditions[month]),
  );
  const chapters = [...new Set(ahead.flatMap(({ verse }) => verse?.reference ?? []))].map((reference) =>
    withHash(reference, translation),
  );
  const scriptureCursor = [hashOf(catalogue), ...[...months, ...chapters].map(([, hash]) => hash)].join('.');
  return { plan, planCursor: hashOf(plan), choice, catalogue, translation, months, chapters, scriptureCursor };
}

const cache = new LRUCache<string, ComingDays, () => Promise<ComingDays>>({
  max: 200,
  // An entry built during an editor's change may be newer than its key, which matters if he undoes that change.
  ttl: 5 * MINUTE_MS,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: build }) => build(),
});

function comingDays(ctx: Context, today: Day, read: Record<VersionName, string>): Promise<ComingDays> {
  const { epoch, verseMonths, bibles, defaultBible, translationSetting: json } = read;
  const wanted = String((json && recordIn(settingKind, { json }).value) ?? '');
  const key = [today, wanted, ctx.settings.starterVerses, epoch, defaultBible, bibles, verseMonths].join();
  return cache.forceFetch(key, { context: () => buildComingDays(ctx, today, wanted) });
}

/** The verses from yesterday to two weeks ahead. The cursor is their hash. */
export const planSection: Section<Pull['plan'], VersionName> = {
  versions,
  async pull(ctx, { cursor, today, versions }) {
    const { plan, planCursor } = await comingDays(ctx, today, versions);
    return { plan: cursor === planCursor ? null : plan, cursor: planCursor, more: false };
  },
};

/** The catalogue, and those months and chapters of the coming days whose hash is not in the phone's cursor. */
export const scriptureSection: Section<Pull['scripture'], VersionName> = {
  versions,
  async pull(ctx, { cursor = '', today, versions }) {
    const coming = await comingDays(ctx, today, versions);
    const { choice, translation, scriptureCursor } = coming;
    const { months, chapters }: Pick<Pull['scripture'], 'months' | 'chapters'> = { months: {}, chapters: {} };
    for (const [month, hash] of coming.months)
      if (!cursor.includes(hash)) months[month] = { verses: await versesOfMonth(ctx, choice, month) };
    for (const [reference, hash] of coming.chapters)
      if (!cursor.includes(hash)) chapters[reference] = chaptersOf(reference, choice);
    const catalogue = cursor === scriptureCursor ? null : coming.catalogue;
    return { catalogue, months, chapters, translation, cursor: scriptureCursor, more: false };
  },
};
