import { toInstant } from '@mens-social/core/wire';
import { inSlices, SLICE } from '../db/slices';
import { removeSavedMail } from '../mail';
import { loadUserSettings } from '../user-settings/service';
import type { EraseStep, PersonalData } from '../users/personal-data';
import { loadUser, presentUser } from '../users/queries';

/** A phone that was signed out earlier, and has not heard yet, must wipe everything too. */
const markEndedSessions: EraseStep = async (_, trx, { userId }) => {
  const some = trx.selectFrom('endedSessions').select('tokenHash').where('userId', '=', userId).limit(SLICE);
  const marked = await trx
    .updateTable('endedSessions')
    .set({ userId: null, reason: 'deleted' })
    .where('tokenHash', 'in', some)
    .returning('tokenHash')
    .execute();
  return marked.length === SLICE;
};

const eraseSavedMail: EraseStep = async (ctx, trx, { userId }) => {
  trx.afterCommit(() => removeSavedMail(ctx, (mail) => mail.userId === userId));
  return false;
};

export const accountData: PersonalData = {
  collect({ db }, userId) {
    const sessions = db.selectFrom('sessions').selectAll().where('userId', '=', userId);
    return {
      user: loadUser(db, userId).then(presentUser),
      emailToConfirm: db
        .selectFrom('emailChanges')
        .select('email')
        .where('userId', '=', userId)
        .executeTakeFirst()
        .then((change) => change?.email),
      settings: loadUserSettings(db, userId),
      devices: inSlices(sessions, ['createdAt', 'tokenHash'], ({ appVersion, createdAt, lastSeenAt }) => ({
        appVersion,
        signedInAt: toInstant(createdAt),
        lastSeenAt: toInstant(lastSeenAt),
      })),
    };
  },

  hide: [markEndedSessions],
  erase: [eraseSavedMail],
};
