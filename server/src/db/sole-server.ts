import { join } from 'node:path';
import { takeLock } from './lock-file';

/** Two servers on one SQLite folder would not hear each other's events. Returns what releases the folder. */
export const claimDataFolder = (dataDir: string): (() => void) =>
  takeLock(
    join(dataDir, 'server.lock'),
    `Another server is already running on ${dataDir}. Stop it first, or use PostgreSQL to run several.`,
  );
