import { MINUTE_MS } from '@mens-social/core/days';
import type { Pull, SectionName } from '@mens-social/core/sync/schemas';
import { z } from 'zod';
import { create } from 'zustand';
import { requestEnded } from '@/api/client';
import { ApiError, causeOf, tolerate } from '@/api/errors';
import {
  closeSocket,
  onSocket,
  openSocket,
  reviveSocket,
  socketGaveUp,
  socketLost,
  socketOpened,
  socketRegained,
} from '@/api/socket';
import { syncApi } from '@/api/sync';
import { deviceTimezone, onForeground, onNetworkChange } from '@/platform/device';
import { backoffMs } from '@/utils/backoff';
import { createSignal } from '@/utils/signal';
import { onNewDay, today } from './clock';
import { wakeOutbox } from './outbox';
import { createAccountStore } from './account-store';
import { joinParts, whileAccountOpen, type AccountPart } from './account-parts';

/** The app also pulls this often, because a socket hint can be lost. */
const HEARTBEAT_MS = 5 * MINUTE_MS;
/** The first pull waits for the socket to open, so that no change is missed between the two, but at most this long. */
const SOCKET_WAIT_MS = 1000;

interface PullSection<Section> {
  /** Where the last stored page ended. */
  cursor(): string | undefined | Promise<string | undefined>;
  /** Stores a page together with its cursor. */
  apply(section: Section): Promise<void>;
}

/** `online` is whether the last pull was answered, and `trouble` why it failed: "Offline", or a sentence. */
export const useConnection = create<{ online: boolean; trouble?: string }>(() => ({ online: true }));

/** The server is back in reach after a gap, so anything cached may be out of date. */
export const reconnected = createSignal();

/** The server was restored from a backup. If the app is killed before it has queued its data, this fires again. */
export const serverRestored = createSignal<[waitUntil: (requeued: Promise<unknown>) => void]>();

const sections = new Map<SectionName, PullSection<never>>();
const useReportedZone = createAccountStore('reported-zone', z.object({ timezone: z.string().nullable() }), {
  timezone: null,
});

interface Puller {
  pulling?: Promise<void>;
  pullAgain: boolean;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
}

let puller: Puller | undefined;

/** The part that asks for one section of every pull, and stores it. */
export const pullSection = <Name extends SectionName>(name: Name, section: PullSection<Pull[Name]>): AccountPart => ({
  open: () => void sections.set(name, section),
});

// Only a change is reported: two phones in different zones would otherwise correct each other for ever.
async function reportTimezone(): Promise<void> {
  const timezone = deviceTimezone();
  if (timezone === useReportedZone.getState().timezone) return;
  await syncApi.reportTimezone(timezone).catch((error: ApiError) => error.retryable && Promise.reject(error));
  await tolerate('noting the timezone', useReportedZone.save({ timezone }));
}

async function pullPages(started: Puller): Promise<void> {
  await reportTimezone();
  do {
    started.pullAgain = false;
    const cursors = await Promise.all([...sections].map(async ([name, section]) => [name, await section.cursor()]));
    const pull = await syncApi.pull({ today: today(), ...Object.fromEntries(cursors) });
    setOnline(true);
    await Promise.all([...sections].map(([name, section]) => section.apply(pull[name] as never)));
    started.pullAgain ||= [...sections.keys()].some((name) => pull[name].more);
  } while (started.pullAgain && started === puller);
}

function setOnline(online: boolean): void {
  if (online && socketGaveUp()) reviveSocket();
  if (online === useConnection.getState().online) return;
  useConnection.setState({ online });
  if (!online) return;
  wakeOutbox();
  reviveSocket();
  reconnected.emit();
}

/** Pulls until the phone has everything. It never rejects: a failure is tried again with backoff. */
export function syncNow(): Promise<void> {
  const started = puller;
  if (!started) return Promise.resolve();
  started.pullAgain = true;
  clearTimeout(started.retry);
  started.pulling ??= whileAccountOpen(pullPages(started)).then(
    () => {
      started.pulling = undefined;
      started.failures = 0;
      if (useConnection.getState().trouble) useConnection.setState({ trouble: undefined });
      return started.pullAgain && started === puller ? syncNow() : undefined;
    },
    (error: unknown) => {
      started.pulling = undefined;
      if (started !== puller) return;
      useConnection.setState({ trouble: causeOf('pulling', error) });
      if (error instanceof ApiError && error.retryable) setOnline(false);
      started.retry = setTimeout(syncNow, backoffMs(++started.failures));
    },
  );
  return started.pulling;
}

/** Sends the outbox and pulls at once, without waiting for a retry's delay. */
export function catchUp(): void {
  wakeOutbox();
  void syncNow();
}

function keepInStep(): (() => void)[] {
  const heartbeat = setInterval(catchUp, HEARTBEAT_MS);
  const started: Puller = { pullAgain: false, failures: 0, retry: setTimeout(syncNow, SOCKET_WAIT_MS) };
  puller = started;
  openSocket();
  wakeOutbox();
  return [
    () => {
      clearInterval(heartbeat);
      clearTimeout(started.retry);
      puller = undefined;
      closeSocket();
      useConnection.setState({ online: true }, true);
    },
    onForeground(catchUp),
    onNetworkChange(syncNow),
    onNewDay(syncNow),
    onSocket('sync', syncNow),
    socketOpened.on(syncNow),
    socketLost.on(syncNow),
    socketRegained.on(() => {
      catchUp();
      reconnected.emit();
    }),
    // One request can fail or succeed by chance, so a pull decides whether the app is online.
    requestEnded.on((answered) => {
      if (answered !== useConnection.getState().online && !started.pulling) void syncNow();
    }),
  ];
}

export const syncPart = joinParts(useReportedZone, { run: keepInStep });
