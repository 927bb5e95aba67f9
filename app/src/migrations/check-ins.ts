import { localMoment } from '@mens-social/core/days';
import { z } from 'zod';
import { correctedNow } from '@/sync/clock';
import { draftKey } from '@/sync/drafts';
import { outboxKey } from '@/sync/waiting-write';
import type { AccountDisks } from '@/sync/account-parts';
import { checkInPhotoSchema } from '@/store/checkins/shapes';

const waitingSchema = z.looseObject({
  payload: z.looseObject({ note: z.string().nullable(), photo: checkInPhotoSchema.nullable(), isEdit: z.boolean() }),
});

/** In format 1 an edit sent every field, and a refusal had no code: sending it again brings one. */
export async function upgradeWaitingCheckIns({ unsent }: AccountDisks): Promise<void> {
  const waiting = await unsent.getAll(outboxKey('checkin', ''), waitingSchema);
  await unsent.setMany(
    [...waiting].map(([record, { payload }]) => {
      const changed = ['habits', ...(['note', 'photo'] as const).filter((field) => payload.isEdit || payload[field])];
      const seen = payload.isEdit ? null : { notes: [], photos: [] };
      return [
        outboxKey('checkin', record),
        { payload: { ...payload, askPrayer: false, changed, seen }, state: 'waiting' },
      ];
    }),
  );
}

const feedDraftsSchema = z.object({
  byGroup: z.record(
    z.string(),
    z.object({
      date: z.string(),
      habitIds: z.array(z.string()),
      note: z.string(),
      photo: checkInPhotoSchema.nullable(),
    }),
  ),
  byCheckIn: z.record(z.string(), z.object({ id: z.string(), text: z.string() })),
});

export async function moveFeedDrafts({ disk, unsent }: AccountDisks): Promise<void> {
  const drafts = await disk.get('feed-drafts', feedDraftsSchema);
  if (!drafts) return;
  const entries: [string, unknown][] = [];
  for (const [groupId, { date, habitIds, note, photo }] of Object.entries(drafts.byGroup)) {
    // A posted photo was never his unsent work, and he may have removed it since.
    const changes = {
      ...(habitIds.length > 0 && { ticks: { [groupId]: habitIds } }),
      ...(note && { note }),
      ...(photo?.kind === 'kept' && { photo }),
    };
    const draft = { begunAt: localMoment(date).getTime(), origin: { date, groupIds: [groupId] }, changes };
    if (Object.keys(changes).length > 0) entries.push([draftKey('checkin', groupId), draft]);
  }
  for (const [checkInId, changes] of Object.entries(drafts.byCheckIn))
    entries.push([draftKey('comment', checkInId), { begunAt: correctedNow(), origin: null, changes }]);
  await unsent.setMany(entries);
  await disk.removeMany(['feed-drafts']);
}

const sharedDraftSchema = z.looseObject({
  origin: z.looseObject({ groupIds: z.array(z.string()).optional() }),
  changes: z.looseObject({
    ticks: z.record(z.string(), z.unknown()).optional(),
    shareWith: z.record(z.string(), z.boolean()).default({}),
    prayWith: z.array(z.string()).default([]),
  }),
});

/**
 * In format 2 every sheet shared one draft, which did not record where its words were written. A draft that names one
 * group is that group's. Any other keeps only the groups that he picked by hand, and he is asked for the rest.
 */
export async function giveDraftsTheirGroups({ unsent }: AccountDisks): Promise<void> {
  const entries: [string, unknown][] = [];
  for (const [key, draft] of await unsent.getAll(draftKey('checkin', ''), sharedDraftSchema)) {
    const { groupIds, ...origin } = draft.origin;
    if (!groupIds) continue;
    const { shareWith, prayWith, ...changes } = draft.changes;
    const named = [...new Set([...groupIds, ...Object.keys({ ...changes.ticks, ...shareWith }), ...prayWith])];
    const audience = changes.askPrayer ? prayWith : named.filter((id) => shareWith[id]);
    const hadChoice = !!changes.askPrayer || Object.keys(shareWith).length > 0;
    const isOneGroups = origin.edits || (named.length === 1 && (!hadChoice || audience.length === 1));
    const placed = isOneGroups
      ? { origin: { ...origin, groupId: groupIds[0] }, changes }
      : { origin, changes: { ...changes, audience } };
    entries.push([draftKey('checkin', key), { ...draft, ...placed }]);
  }
  await unsent.setMany(entries);
}
