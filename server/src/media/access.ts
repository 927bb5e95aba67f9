import { isShownTo } from '../access/blocks';
import { asReader } from '../access/membership';
import { compileOnce } from '../db/compile-once';
import type { Db } from '../db/database';

type Request = { key: string; userId: string };

const onVisibleCheckIn = compileOnce((db, { key, userId }: Request) =>
  db
    .selectFrom('checkIns')
    .innerJoin(asReader(db, userId), 'reader.groupId', 'checkIns.groupId')
    .select('checkIns.id')
    .where('checkIns.photoKey', '=', key)
    .where((eb) => isShownTo(userId, eb.ref('reader.role'), 'checkIns.userId'))
    .limit(1),
);

const avatarOfFellowOrApplicant = compileOnce((db, { key, userId }: Request) =>
  db
    .selectFrom('users')
    .innerJoin('memberships as owner', 'owner.userId', 'users.id')
    .innerJoin(asReader(db, userId), 'reader.groupId', 'owner.groupId')
    .select('users.id')
    .where('users.photoKey', '=', key)
    .where((eb) =>
      eb('owner.state', '=', 'active').or(eb('owner.state', '=', 'pending').and('reader.role', '=', 'admin')),
    )
    .limit(1),
);

const ownAvatarOrNewUpload = compileOnce((db, { key, userId }: Request) =>
  db
    .selectFrom('photos')
    .innerJoin('users', 'users.id', 'photos.userId')
    .select('users.id')
    .where('key', '=', key)
    .where('userId', '=', userId)
    .where((eb) => eb('fresh', '=', 1).or('users.photoKey', '=', key)),
);

export async function maySeePhoto(db: Db, request: Request): Promise<boolean> {
  for (const grounds of [onVisibleCheckIn, avatarOfFellowOrApplicant, ownAvatarOrNewUpload])
    if ((await grounds(db, request)).length > 0) return true;
  return false;
}
