import { createQueue } from '@mens-social/core/queue';
import { toInstant } from '@mens-social/core/wire';
import { deviceNow } from './device';
import { storage } from './storage';

const KEY = 'device:error-log';
const ENTRIES = 20;
const ENTRY_LENGTH = 400;
const FRAMES = 4;

const inTurn = createQueue();
let lastEntry = '';

/** The latest faults, one to a line, oldest first: at most 8,000 characters, and none of his words. */
export const readErrorLog = (): Promise<string> => inTurn(async () => (await storage.getMany([KEY]))[0] ?? '');

/** An error's message can quote what he wrote, so only its type and its place in the code are kept. */
function withoutWords(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const frames = (error.stack ?? '').replace(error.message, '').match(/[\w.-]+:\d+:\d+(?=\)?$)/gm) ?? [];
  return [error.name, ...frames.slice(0, FRAMES)].join(' ');
}

/** Records a fault that the app did not expect. `doing` is fixed text that says what it was doing. */
export function logError(doing: string, error: unknown): void {
  const entry = `${doing}: ${withoutWords(error)}`;
  if (entry === lastEntry) return;
  lastEntry = entry;
  const line = `${toInstant(deviceNow())} ${entry}`.slice(0, ENTRY_LENGTH - 1);
  // With storage failing there is nowhere left to tell.
  void Promise.allSettled([
    inTurn(async () => {
      const [earlier] = await storage.getMany([KEY]);
      await storage.setMany([[KEY, [...(earlier?.split('\n') ?? []), line].slice(-ENTRIES).join('\n')]]);
    }),
  ]);
}
