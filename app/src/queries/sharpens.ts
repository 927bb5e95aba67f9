import type { CheckIn, Person, SharpenResult } from '@mens-social/core/checkins/schemas';
import { create } from 'zustand';
import { putSharpen } from '@/api/checkins';
import { whileAccountOpen } from '@/sync/account-parts';
import { showOwnSharpen } from './feed-cache';

type Sharpenable = Pick<CheckIn, 'id' | 'groupId' | 'sharpened' | 'sharpenCount'>;

/** What he last asked for, by check-in, until the server agrees or refuses. */
const useWishes = create<Record<string, boolean | undefined>>(() => ({}));

/** The sharpen as he should see it: the server's state with his latest wish laid over it. */
export function useSharpen({ id, sharpened, sharpenCount }: Sharpenable): SharpenResult {
  const wish = useWishes((wishes) => wishes[id]) ?? sharpened;
  return { sharpened: wish, sharpenCount: sharpenCount + Number(wish) - Number(sharpened) };
}

async function sendWishes({ id, groupId }: Sharpenable, me: Person): Promise<void> {
  try {
    let sent: boolean;
    do {
      sent = useWishes.getState()[id] === true;
      showOwnSharpen({ groupId, checkInId: id }, me, await putSharpen(id, sent));
    } while (useWishes.getState()[id] !== sent);
  } finally {
    useWishes.setState({ [id]: undefined });
  }
}

/** Shows at once. Requests for one check-in go one at a time, so the last tap wins. Rejects if it had to be undone. */
export async function wishSharpen(checkIn: Sharpenable, me: Person, sharpened: boolean): Promise<void> {
  const underWay = useWishes.getState()[checkIn.id] !== undefined;
  useWishes.setState({ [checkIn.id]: sharpened });
  if (!underWay) await whileAccountOpen(sendWishes(checkIn, me));
}
