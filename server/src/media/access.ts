import { isShownTo } from '../access/blocks';
import { asReader } from '../access/membership';
import type { Db } from '../db/database';

type Request = { key: string; userId: string };

const onVisibleCheckIn = (db: Db, { key, userId }: Request) =>
  db
    .selectFrom('checkIns')
    .innerJoin(asReader(db, userId), 'reader.groupId', 'checkIns.groupId')
    .select('checkIns.id')
    .where('checkIns.photoKey', '=', key)
    .where((eb) => isShownTo(userId, eb.ref('reader.role'), 'checkIns.userId'))
    .limit(1)
    .execute();

const avatarOfFellowOrApplicant = (db: Db, { key, userId }: Request) =>
  db
    .selectFrom('users')
    .innerJoin('memberships as owner', 'owner.userId', 'users.id')
    .innerJoin(asReader(db, userId), 'reader.groupId', 'owner.groupId')
    .select('users.id')
    .where('users.photoKey', '=', key)
    .where((eb) =>
      eb('owner.state', '=', 'active').or(eb('owner.state', '=', 'pending').and('reader.role', '=', 'admin')),
    )
    .limit(1)
    .execute();

const ownAvatarOrNewUpload = (db: Db, { key, userId }: Request) =>
  db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.userId')
    .select('users.id')
    .where('key', '=', key)
    .where('userId', '=', userId)
    .where((eb) => eb('fresh', '=', 1).or('users.photoKey', '=', key))
    .execute();

export async function maySeePhoto(db: Db, request: Request): Promise<boolean> {
  for (const grounds of [onVisibleCheckIn, avatarOfFellowOrApplicant, ownAvatarOrNewUpload])
    if ((await grounds(db, request)).length > 0) return true;
  return false;
}
