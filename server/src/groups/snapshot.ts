import type { Context } from '../context';
import { feedJson } from '../feed/pages';
import { requireReader } from '../feed/reader';
import { rankingJson } from '../feed/ranking';
import { openJson } from '../http/json';
import type { JsonParts } from '../http/json';
import { readGroup } from './overview';
import type { Viewer } from './overview';

/** All that an open feed shows. The group is always sent, since some of it changes with the clock alone. */
export async function snapshotJson(ctx: Context, viewer: Viewer, groupId: string, held?: number): Promise<JsonParts> {
  const read = await requireReader(ctx.db, { groupId, userId: viewer.user.id });
  const changed = read.revision !== held;
  const [group, feed, ranking] = await Promise.all([
    readGroup(ctx, viewer, groupId),
    changed ? feedJson(ctx, read) : ['null'],
    changed ? rankingJson(ctx, viewer.user, read) : ['null'],
  ]);
  return [openJson({ group, revision: read.revision }, 'feed'), ...feed, ',"ranking":', ...ranking, '}'];
}
