import { dated } from '@mens-social/core/wire';
import type { PersonalData } from '../users/personal-data';
import { sweepPhotos } from './sweep';

export const mediaData: PersonalData = {
  async collect(ctx, userId) {
    const photos = await ctx.db
      .selectFrom('photos')
      .select(['key as photoKey', 'width', 'height', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return { photos: photos.map(dated) };
  },

  async erase(ctx, trx, userId) {
    await trx
      .updateTable('photos')
      .set({ userId: null, placeholder: '', sweepAt: ctx.now() })
      .where('userId', '=', userId)
      .execute();
    trx.afterCommit(() => sweepPhotos(ctx));
  },
};
