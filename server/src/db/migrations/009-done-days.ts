import { NO_DAYS, withTicks } from '@mens-social/core/habits/ticked-days';
import type { Kysely } from 'kysely';

type Before = {
  habits: { userId: string; id: string; doneDays: string };
  habitLogs: { userId: string; habitId: string; date: string; done: number };
};

export async function up(database: Kysely<unknown>): Promise<void> {
  const db = database as Kysely<Before>;
  await db.schema.alterTable('habits').addColumn('doneDays', 'text').execute();
  for (const { userId, id } of await db.selectFrom('habits').select(['userId', 'id']).execute()) {
    const logs = await db
      .selectFrom('habitLogs')
      .select('date')
      .where((eb) => eb.and({ userId, habitId: id, done: 1 }))
      .execute();
    if (logs.length === 0) continue;
    const ticks = logs.map(({ date }) => ({ date, done: true }));
    await db
      .updateTable('habits')
      .set({ doneDays: JSON.stringify(withTicks(NO_DAYS, ticks)) })
      .where((eb) => eb.and({ userId, id }))
      .execute();
  }
}
