import { DEFAULT_USER_SETTINGS, userSettingsSchema } from '@mens-social/core/accounts/schemas';
import type { SettingsEdit, UserSettings } from '@mens-social/core/accounts/schemas';
import { settingKind, withSettings, type Setting } from '@mens-social/core/records/setting';
import { loadLibrary } from '../bibles/library';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { invalid, RefusalError } from '../errors';
import type { SignedInUser } from '../signed-in-user';
import { recordIn, rowsOf } from '../sync/queries';
import { requireValid, type RecordRules } from '../sync/rules';
import { writeAs, writeRecord } from '../sync/write';
import { hasMailbox, replanMailbox, requireEmailOffered, switchMailbox } from './mailbox';

async function requireBible(db: Db, wanted: unknown): Promise<void> {
  const codes = (await loadLibrary(db)).bibles.map(({ code }) => code);
  if (!codes.includes(String(wanted).toUpperCase()))
    throw invalid(`Choose one of these translations: ${codes.join(', ')}.`);
}

export const settingRules: RecordRules<Setting> = {
  kind: settingKind,
  async admit(setting, _known, { trx, user }) {
    if (!Object.hasOwn(DEFAULT_USER_SETTINGS, setting.id)) throw invalid('There is no such setting.');
    requireValid(userSettingsSchema.partial(), { [setting.id]: setting.value });
    if (setting.id === 'translation' && setting.value !== null) await requireBible(trx, setting.value);
    // A phone sends this to a restored server that lacks his confirmation. Its switch must then show as off.
    if (setting.id === 'emailOn' && setting.value && !(await hasMailbox(trx, user.id)))
      return { ...setting, value: false, at: setting.at + 1 };
    return setting;
  },
  async derive(settings, { trx, user, now }) {
    const email = settings.find(({ id }) => id === 'emailOn');
    if (email) await switchMailbox(trx, user.id, email.value === true, now);
    await replanMailbox(trx, user.id, now);
    if (!settings.some(({ id }) => id === 'translation')) return;
    trx.hintSync(user.id, 'plan');
    trx.hintSync(user.id, 'scripture');
  },
};

export async function loadUserSettings(db: Db, userId: string): Promise<UserSettings> {
  const rows = await rowsOf(db, settingKind, userId).execute();
  return withSettings(
    DEFAULT_USER_SETTINGS,
    rows.map((row) => recordIn(settingKind, row)),
  );
}

/** Those of these men who have that switch on. */
export async function withSwitchOn(db: Db, userIds: string[], name: keyof UserSettings): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom('records')
    .select(['userId', 'json'])
    .where('userId', 'in', userIds)
    .where('kind', '=', settingKind.name)
    .where('id', '=', name)
    .execute();
  const chosen = new Map(rows.map((row) => [row.userId, recordIn(settingKind, row).value]));
  return userIds.filter((userId) => chosen.get(userId) ?? DEFAULT_USER_SETTINGS[name]);
}

export function editUserSettings(
  ctx: Context,
  user: SignedInUser,
  { updatedAt, ...changes }: SettingsEdit,
): Promise<UserSettings> {
  return writeAs(ctx, user, async (scope) => {
    if (changes.emailOn) {
      requireEmailOffered(ctx.settings);
      if (!(await hasMailbox(scope.trx, user.id)))
        throw new RefusalError(409, 'email_unconfirmed', 'Confirm your email address with a code first.');
    }
    for (const [id, value] of Object.entries(changes))
      await writeRecord(scope, settingRules, {
        id,
        propose: (_known, clock) => ({ value, at: clock.timeOf(updatedAt, value), id }),
      });
    return loadUserSettings(scope.trx, user.id);
  });
}
