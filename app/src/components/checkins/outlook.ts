import { rankingWithCheckIn, type Standing } from '@mens-social/core/groups/ranking';
import { shortNames } from '@mens-social/core/accounts/short-names';
import { countOf, inline } from '@mens-social/core/text';
import { ordinal } from '@/components/groups/wording';

/** Where a check-in would put its author, measured against the man nearest to him. */
export function outlook(standings: Standing[], checkIn: Parameters<typeof rankingWithCheckIn>[1]): string | undefined {
  const isMine = ({ userId }: Standing): boolean => userId === checkIn.userId;
  const after = rankingWithCheckIn(standings, checkIn);
  const [was, mine] = [standings.find(isMine), after.find(isMine)];
  if (!was || !mine) return undefined;
  const short = shortNames(standings);
  const level = after.find((other) => other !== mine && other.points === mine.points);
  if (level) return `This brings you level with ${inline(short(level.displayName))} at ${mine.points}.`;
  const rival = after[mine.rank === 1 ? 1 : mine.rank - 2];
  if (!rival) return `This brings you to ${countOf(mine.points, 'point')}.`;
  const verb = was.rank === mine.rank && was.points > 0 ? 'keeps' : 'puts';
  const gap = `${Math.abs(mine.points - rival.points)} ${mine.rank === 1 ? 'ahead of' : 'behind'}`;
  return `This ${verb} you ${ordinal(mine.rank)}, ${gap} ${inline(short(rival.displayName))}.`;
}
