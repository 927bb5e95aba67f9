import { dated } from '@mens-social/core/wire';
import { inSlices, SLICE } from '../db/slices';
import type { EraseStep, PersonalData } from '../users/personal-data';
import { sweepPhotos } from './sweep';

const erasePhotos: EraseStep = async (ctx, trx, { userId }) => {
  const released = await trx
    .updateTable('photos')
    .set({ userId: null, placeholder: '', sweepAt: ctx.now() })
    .where('key', 'in', trx.selectFrom('photos').select('key').where('userId', '=', userId).limit(SLICE))
    .returning('key')
    .execute();
  trx.afterCommit(() => sweepPhotos(ctx));
  return released.length === SLICE;
};

export const mediaData: PersonalData = {
  collect({ db }, userId) {
    const photos = db.selectFrom('photos').select(['key', 'width', 'height', 'createdAt']).where('userId', '=', userId);
    return {
      photos: inSlices(photos, ['createdAt', 'key'], ({ key, ...photo }) => ({ photoKey: key, ...dated(photo) })),
    };
  },
  erase: [erasePhotos],
};
