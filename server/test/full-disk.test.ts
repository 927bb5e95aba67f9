import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { explainFullDisk } from '../src/full-disk';
import { clientFor, ok } from './support/client';
import { startServer } from './support/server';

const entry = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** No file may grow past one block, so SQLite fails to open as it does on a full disk. */
function serveWithNoRoom(dataDir: string) {
  const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: '0' };
  const child = spawn('sh', ['-c', 'ulimit -f 1 && exec "$@"', 'sh', process.execPath, entry, 'serve'], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

test('a server that starts on a full disk names it, serves reads, and stops cleanly', async () => {
  const server = await startServer({ env: { DATABASE_URL: '' } });
  onTestFinished(() => server.start().then(server.close));
  const man = await server.signUp({ displayName: 'Sam' });
  await server.stop();

  const child = serveWithNoRoom(server.dataDir);
  let output = '';
  child.stdout.on('data', (more) => (output += more));
  const url = await vi.waitUntil(() => /running at (\S+)/.exec(output)?.[1], 30_000);
  expect(output).toContain(`The disk that holds ${server.dataDir} is full.`);
  const sam = clientFor(url, man.token);
  expect((await sam.patch('/me', { displayName: 'Samuel' })).status).toBe(503);
  expect(await ok(sam.get('/me'))).toMatchObject({ displayName: 'Sam' });
  child.kill();
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('a write that finds no room is explained in a sentence, and any other error is left alone', () => {
  const database = new Sqlite(':memory:');
  const explained = (statements: string) => {
    try {
      return database.exec(statements);
    } catch (error) {
      return explainFullDisk(error, '/srv/data');
    }
  };
  expect(explained('pragma max_page_count = 1; create table notes (text)')).toMatchObject({
    message: 'The disk that holds /srv/data is full. Free some space there, and try again.',
  });
  expect(explained('select * from notes')).toMatchObject({ code: 'SQLITE_ERROR' });
});
