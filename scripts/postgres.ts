import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from './commands';
import { freePort } from './free-port';

export interface Postgres {
  url: string;
  /** Ends every connection abruptly, and keeps the data. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Stops it and deletes the data. */
  remove(): Promise<void>;
}

export function programFolder(): string {
  if (process.env.PG_BIN) return process.env.PG_BIN;
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : [];
  const initdb = findProgram(['initdb'], versions);
  if (!initdb)
    throw new Error('PostgreSQL is not installed. Install it, or set PG_BIN to the folder that holds initdb.');
  return dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throw-away PostgreSQL on loopback. */
export async function startPostgres(): Promise<Postgres> {
  const programs = programFolder();
  const folder = mkdtempSync(join(tmpdir(), 'mens-social-postgres-'));
  const owner = unprivileged();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const call = async (program: string, ...args: string[]): Promise<void> => {
    await promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });
  };
  const start = (): Promise<void> =>
    call('pg_ctl', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=300`, 'start');
  const stop = (): Promise<void> => call('pg_ctl', '-w', '-m', 'fast', 'stop');
  await call('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await Promise.allSettled([stop()]);
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
