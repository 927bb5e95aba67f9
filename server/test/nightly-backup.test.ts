import { spawnSync } from 'node:child_process';
import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { addDatedBackup, datedBackups } from '../src/backup/dated';
import { photoFolder } from '../src/backup/format';
import { restore } from '../src/backup/restore';
import { commandLog } from '../src/log';
import { photoFile } from '../src/media/disk-store';
import { readSettings } from '../src/settings';
import { runCommand } from './support/command';
import { uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';
import { freshStorage } from './support/storage';

const stored = fileURLToPath(new URL('fixtures/backup-format-1', import.meta.url));

async function emptyFolder() {
  const storage = await freshStorage(null);
  onTestFinished(storage.remove);
  return storage;
}

async function serverOn(env = {}) {
  const server = await startServer({ env: { DATABASE_URL: '', ...env } });
  onTestFinished(server.close);
  return server;
}

const fileOf = (backup: string, key: string) => photoFile(photoFolder(backup), `${key}-full.jpg`);

test('three nights share their photos, the oldest goes, and the third restores alone', async () => {
  const server = await serverOn();
  const man = await server.signUp();
  const { backupDir } = server.ctx.settings;
  await mkdir(join(backupDir, 'monday'), { recursive: true });
  const [keys, nights] = [[], []];
  for (let night = 1; night <= 3; night++) {
    keys.push(await uploadPhoto(man));
    expect(await runCommand(server.env, 'backup', '--keep', '2')).toMatchObject({ code: 0 });
    nights.push((await datedBackups(backupDir))[0]);
  }
  const [, second, third] = nights;
  expect(await readdir(backupDir)).toEqual([basename(second), basename(third), 'backup.lock', 'monday']);
  expect(await Promise.all(keys.map(async (key) => (await stat(fileOf(third, key))).nlink))).toEqual([2, 2, 1]);

  await rm(second, { recursive: true });
  const { env } = await emptyFolder();
  expect(await runCommand(env, 'restore', third)).toMatchObject({ code: 0 });
  const again = (await serverOn(env)).as(man.token);
  for (const key of keys) expect(await ok(again.get(`/media/${key}`))).toEqual(await ok(man.get(`/media/${key}`)));
});

test('a backup that fails, is killed or meets another costs no earlier one', async () => {
  const server = await serverOn();
  const key = await uploadPhoto(await server.signUp());
  const { settings } = server.ctx;
  const backUp = (changes = {}) => addDatedBackup({ ...settings, ...changes }, settings.backupDir, 1);
  const { folder } = await backUp();

  await expect(backUp({ dataDir: join(server.dataDir, 'wrong') })).rejects.toThrow('no database');
  expect(await runCommand(server.env, 'backup', '--keep', '0')).toMatchObject({ code: 1 });
  expect(await datedBackups(settings.backupDir)).toEqual([folder]);

  await mkdir(join(settings.backupDir, 'unfinished-backup'));
  await writeFile(join(settings.backupDir, 'unfinished-backup', 'social.db'), 'cut short');
  await rm(fileOf(folder, key));
  const [next] = await Promise.all([backUp(), expect(backUp()).rejects.toThrow('Another backup')]);
  expect(next.summary).toEqual({ accounts: 1, photos: 1, missingPhotos: [] });
  expect((await stat(fileOf(next.folder, key))).size).toBeGreaterThan(0);
  expect(await readdir(settings.backupDir)).toEqual([basename(next.folder), 'backup.lock']);
});

test('a restore removes what an interrupted one left', async () => {
  const { env, dataDir } = await emptyFolder();
  await mkdir(join(dataDir, 'restoring-a1B2c3'));
  await writeFile(join(dataDir, 'restoring-a1B2c3', 'social.db'), 'a second copy');
  await restore(readSettings(env), stored, commandLog);
  expect(await readdir(dataDir)).toEqual(['photos', 'social.db']);
});

// A small disk is mounted where only this test's processes see it, which some systems do not allow.
const canMount = spawnSync('unshare', ['-rm', 'mount', '-t', 'tmpfs', 'tmpfs', '/tmp']).status === 0;

test.skipIf(!canMount)('a stopped server with a full disk is backed up to another disk', async () => {
  const [full, other] = [await emptyFolder(), await emptyFolder()];
  const script = `mount -t tmpfs -o size=8m tmpfs "$DATA_DIR" && "$0" "$1" restore "$2" || exit
    cat /dev/zero > "$DATA_DIR/filler"
    "$0" "$1" backup --keep 1 && "$0" "$1" doctor`;
  const command = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));
  const { stdout } = spawnSync('unshare', ['-rm', 'sh', '-c', script, process.execPath, command, stored], {
    env: { PATH: process.env.PATH, ...full.env, BACKUP_DIR: other.dataDir },
    encoding: 'utf8',
  });
  expect(stdout).toContain('Backed up 2 accounts and 2 photos');
  expect(stdout).toContain('WRONG  Free space: 0.0 GB');
  const [backup] = await datedBackups(other.dataDir);
  expect(await restore(readSettings(full.env), backup, commandLog)).toMatchObject({ accounts: 2, photos: 2 });
});
