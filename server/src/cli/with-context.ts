import { createContext } from '../context';
import type { Context } from '../context';
import { openDatabase } from '../db/open';
import { namingFullDisk } from '../full-disk';
import { commandLog } from '../log';
import { relayToServers } from '../realtime/relay';
import { readSettings } from '../settings';

/** Runs a command on the database that `serve` would open with the same settings. The server may be running. */
export async function withContext<Result>(command: (ctx: Context) => Promise<Result>): Promise<Result> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings, commandLog, { mustExist: true });
  const ctx = createContext({ database, settings, log: commandLog, now: Date.now });
  const sendEvents = relayToServers(ctx.realtime, database);
  try {
    return await namingFullDisk(settings.dataDir, command(ctx).finally(sendEvents));
  } finally {
    await ctx.jobs.stop();
    await database.close();
  }
}
