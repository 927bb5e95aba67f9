import type { PersonalData } from '../users/personal-data';
import { presentRead } from './queries';

export const verseData: PersonalData = {
  async collect(ctx, userId) {
    const reads = await ctx.db
      .selectFrom('verseReads')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('date')
      .execute();
    return { verseReads: reads.map(presentRead) };
  },
};
