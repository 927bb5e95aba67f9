import { NOTIFICATION_PAGE, type NotificationItem } from '@mens-social/core/activity/notifications';
import { createQueue } from '@mens-social/core/queue';
import { QueryObserver } from '@tanstack/react-query';
import { activityApi } from '@/api/activity';
import { tolerate } from '@/api/errors';
import { allowBackgroundWork } from '@/platform/background';
import { onForeground } from '@/platform/device';
import { push } from '@/platform/push';
import { useAccount } from '@/store/accounts/account';
import { eventsPulled } from '@/store/accounts/pull';
import { checkInWrites } from '@/store/checkins/writes';
import { onNewDay } from '@/sync/clock';
import { groupsQuery } from '@/queries/groups';
import { replayEvents, useReplayed } from './replay';
import { canNotify, checkPermission, useInvitation, usePushPermission } from '@/store/accounts/push-permission';
import { queryClient } from '@/queries/client';
import { usePlan } from '@/store/reading/plan';
import { useCatalogue } from '@/store/reading/translations';
import { onReadsChange } from '@/store/reading/reads';
import { reconcileReminders, useReminderLog } from './reminders';
import { joinParts, whileAccountOpen } from '@/sync/account-parts';
import { useSettings } from '@/store/settings';
import { flushOutbox } from '@/sync/outbox';
import { syncNow } from '@/sync/pull';

// All work on the system's notifications takes turns, so that sign-out's clearing comes after whatever was under way.
const inTurn = createQueue();
const isSignedIn = (): boolean => useAccount.getState().status === 'signedIn';

/** Never rejects: whatever fails is done again at the next change, pull or return to the app. */
async function whileSignedIn(job: () => Promise<void>): Promise<void> {
  await tolerate('notifying', whileAccountOpen(inTurn(async () => (isSignedIn() ? job() : undefined))));
}

/** The first fetch of his groups in this launch. Only the 19:00 reminder needs it, and no screen waits for it. */
let groupsFetch: Promise<void> | undefined;
let nextRefresh: Promise<void> | undefined;

async function refresh(): Promise<void> {
  const allowed = canNotify(await checkPermission());
  if (!isSignedIn()) return;
  if (allowed && useSettings.getState().groupReminderOn) groupsFetch ??= queryClient.prefetchQuery(groupsQuery);
  await reconcileReminders(allowed);
}

/** Any number of calls share the one refresh that has yet to begin. */
function refreshReminders(): Promise<void> {
  return (nextRefresh ??= inTurn(async () => (nextRefresh = undefined)).then(() => whileSignedIn(refresh)));
}

let acknowledging: Promise<unknown> = Promise.resolve();

function acknowledge(items: NotificationItem[]): void {
  const sent = activityApi.acknowledge(items.map(({ id }) => id));
  acknowledging = tolerate(
    'acknowledging',
    sent.then(() => (items.length === NOTIFICATION_PAGE ? syncNow() : undefined)),
  );
}

function showNotifications(items: NotificationItem[]): void {
  void whileSignedIn(async () => {
    const permission = await checkPermission();
    // Until he has been asked, events wait on the server.
    if (permission === 'undecided' && !canNotify(permission)) return;
    await replayEvents(items, canNotify(permission));
    acknowledge(items);
    if (items.some(({ kind }) => kind === 'join_approved'))
      void queryClient.prefetchQuery({ ...groupsQuery, staleTime: 0 });
  });
}

export const notificationsPart = joinParts(useReplayed, useInvitation, useReminderLog, {
  run: () => [eventsPulled.on(showNotifications)],
});

/** Background work and notifications last only while someone is signed in. */
export function followSignIn(): void {
  useAccount.subscribe(({ status }, before) => {
    if (status === before.status || status === 'loading') return;
    groupsFetch = undefined;
    const signedIn = status === 'signedIn';
    void inTurn(() =>
      Promise.all([
        tolerate('allowing background work', allowBackgroundWork(signedIn)),
        signedIn || tolerate('clearing notifications', push.clear()),
      ]),
    );
  });
}

export async function catchUpInBackground(): Promise<void> {
  if (!isSignedIn()) return;
  // The system may stop the app as soon as this returns.
  await Promise.all([flushOutbox(), syncNow()]);
  groupsFetch = undefined;
  await refreshReminders();
  await Promise.all([groupsFetch, acknowledging]);
  await refreshReminders();
}

/** Keeps the reminders in step with what he does, until the returned function is called. */
export function watchNotifications(): () => void {
  // Only an observed query is refetched when it goes out of date, and he may never open the Groups tab.
  const groups = new QueryObserver(queryClient, { ...groupsQuery, enabled: () => groupsFetch !== undefined });
  const stops = [
    groups.subscribe(() => undefined),
    onForeground(refreshReminders),
    onNewDay(refreshReminders),
    onReadsChange(refreshReminders),
    push.onReceive(refreshReminders),
    // One of these changes whenever a pull brings a day's verse or takes one away.
    usePlan.subscribe(refreshReminders),
    useCatalogue.subscribe(refreshReminders),
    useSettings.subscribe(refreshReminders),
    checkInWrites.subscribe(refreshReminders),
    // The pull reports a new timezone, and the user comes back with it.
    useAccount.subscribe(refreshReminders),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryKey[0] === groupsQuery.queryKey[0]) void refreshReminders();
    }),
    usePushPermission.subscribe(({ permission }, before) => {
      void refreshReminders();
      if (permission === 'granted' && before.permission) void syncNow();
    }),
  ];
  void refreshReminders();
  return () => stops.forEach((stop) => stop());
}
