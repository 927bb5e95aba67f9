import { MINUTE_MS } from '@mens-social/core/days';
import type { Pull, SectionName } from '@mens-social/core/sync';
import { create } from 'zustand';
import { requestEnded } from '../api/client';
import { ApiError } from '../api/errors';
import {
  closeSocket,
  onSocket,
  openSocket,
  reviveSocket,
  socketGaveUp,
  socketLost,
  socketOpened,
  socketRegained,
} from '../api/socket';
import { syncApi } from '../api/sync';
import { deviceTimezone, onForeground, onNetworkChange } from '../platform/device';
import { backoffMs } from '../utils/backoff';
import { createSignal } from '../utils/signal';
import { onNewDay, today } from './clock';
import { wakeOutbox } from './outbox';
import { createAccountStore } from './account-store';
import { withinSession } from './session';

/** Socket hints can be lost, and a server that refused writes for a while says nothing when it recovers. */
const HEARTBEAT_MS = 5 * MINUTE_MS;
/** The first pull follows the socket, so that no change falls between the two. It waits this long at most. */
const SOCKET_WAIT_MS = 1000;

export interface PullSection<Section> {
  /** Where the last stored page ended. */
  cursor(): string | undefined | Promise<string | undefined>;
  /** Stores a page together with its cursor. */
  apply(section: Section): Promise<void>;
}

/** `online` is whether the last pull was answered. */
export const useConnection = create(() => ({ online: true }));

/** The server is back in reach after a gap, so anything cached may be out of date. */
export const reconnected = createSignal();

const sections = new Map<SectionName, PullSection<never>>();
const useReportedZone = createAccountStore<{ timezone: string | null }>('reported-zone', { timezone: null });

interface Run {
  stops: (() => void)[];
  pulling?: Promise<void>;
  pullAgain: boolean;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
}

let run: Run | undefined;

export function definePull<Section extends Pull[SectionName]>(name: SectionName, section: PullSection<Section>): void {
  sections.set(name, section);
}

// Only a change is reported: two phones in different zones would otherwise correct each other for ever.
async function reportTimezone(): Promise<void> {
  const timezone = deviceTimezone();
  if (timezone === useReportedZone.getState().timezone) return;
  await syncApi.reportTimezone(timezone).catch((error: ApiError) => error.retryable && Promise.reject(error));
  await Promise.allSettled([useReportedZone.save({ timezone })]);
}

async function pullPages(started: Run): Promise<void> {
  await reportTimezone();
  do {
    started.pullAgain = false;
    const cursors = await Promise.all([...sections].map(async ([name, section]) => [name, await section.cursor()]));
    const pull = await syncApi.pull({ today: today(), ...Object.fromEntries(cursors) });
    setOnline(true);
    await Promise.all([...sections].map(([name, section]) => section.apply(pull[name] as never)));
    started.pullAgain ||= [...sections.keys()].some((name) => pull[name].more);
  } while (started.pullAgain && started === run);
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
  const started = run;
  if (!started) return Promise.resolve();
  started.pullAgain = true;
  clearTimeout(started.retry);
  started.pulling ??= withinSession(pullPages(started)).then(
    () => {
      started.pulling = undefined;
      started.failures = 0;
      return started.pullAgain && started === run ? syncNow() : undefined;
    },
    (error: unknown) => {
      started.pulling = undefined;
      if (started !== run) return;
      if (error instanceof ApiError && error.retryable) setOnline(false);
      started.retry = setTimeout(syncNow, backoffMs(++started.failures));
    },
  );
  return started.pulling;
}

function catchUp(): void {
  wakeOutbox();
  void syncNow();
}

export function startSync(token: string): void {
  const heartbeat = setInterval(catchUp, HEARTBEAT_MS);
  const started: Run = { stops: [], pullAgain: false, failures: 0 };
  started.stops = [
    () => clearInterval(heartbeat),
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
    // One request's fate may be its own, so a pull settles whether the connection has changed.
    requestEnded.on((answered) => {
      if (answered !== useConnection.getState().online && !started.pulling) void syncNow();
    }),
  ];
  run = started;
  openSocket(token);
  wakeOutbox();
  started.retry = setTimeout(syncNow, SOCKET_WAIT_MS);
}

export function stopSync(): void {
  run?.stops.forEach((stop) => stop());
  clearTimeout(run?.retry);
  run = undefined;
  closeSocket();
  useConnection.setState({ online: true });
}
