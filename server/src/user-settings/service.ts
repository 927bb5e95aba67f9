import { DEFAULT_USER_SETTINGS } from '@mens-social/core/accounts';
import type { SettingsEdit, UserSettings } from '@mens-social/core/accounts';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { lockUser } from '../users/revision';

const changedSettings = (db: Db, { userId }: { userId: string }) =>
  db.selectFrom('userSettings').select(['name', 'json']).where('userId', '=', userId).execute();

export async function loadUserSettings(db: Db, userId: string): Promise<UserSettings> {
  const changed = await changedSettings(db, { userId });
  return { ...DEFAULT_USER_SETTINGS, ...Object.fromEntries(changed.map(({ name, json }) => [name, JSON.parse(json)])) };
}

/** Each setting takes the value of its latest edit, whatever order the edits arrive in. */
export function editUserSettings(
  ctx: Context,
  userId: string,
  { updatedAt, ...changes }: SettingsEdit,
): Promise<UserSettings> {
  const editedAt = Math.min(updatedAt ? Date.parse(updatedAt) : Infinity, ctx.now());
  return ctx.write(async (trx) => {
    await lockUser(trx, userId);
    for (const name of Object.keys(changes) as (keyof UserSettings)[]) {
      const edit = { json: JSON.stringify(changes[name]), editedAt };
      await trx
        .insertInto('userSettings')
        .values({ userId, name, ...edit })
        .onConflict((conflict) =>
          conflict.columns(['userId', 'name']).doUpdateSet(edit).where('userSettings.editedAt', '<=', editedAt),
        )
        .execute();
    }
    trx.hintSync(userId);
    return loadUserSettings(trx, userId);
  });
}
