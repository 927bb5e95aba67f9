import { readdirSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { environmentSchema, readSettings } from '../src/settings';
import { runCommand, spawnServer } from './support/command';
import { freshStorage } from './support/storage';

const root = new URL('../../', import.meta.url);
const read = (path: string) => readFileSync(new URL(path, root), 'utf8');
const valueIn = (unit: string, key: string) => new RegExp(`^${key}=(.*)$`, 'm').exec(read(`deploy/${unit}`))[1];
const [SERVICE, BACKUP] = ['mens-social.service', 'mens-social-backup.service'];
const shipped = parseEnv(read('deploy/mens-social.env'));

test('the settings file, the Caddyfile and the units agree', () => {
  expect(Object.keys(environmentSchema.shape)).toEqual(expect.arrayContaining(Object.keys(shipped)));
  const { host, port, trustedProxies, dataDir, backupDir } = readSettings(shipped);
  expect(read('deploy/Caddyfile')).toContain(`reverse_proxy ${host}:${port}\n`);
  expect(trustedProxies).toEqual([host]);
  expect(valueIn(BACKUP, 'ReadWritePaths')).toBe(backupDir);
  for (const unit of [SERVICE, BACKUP]) {
    expect(dataDir).toBe(`/var/lib/${valueIn(unit, 'StateDirectory')}/data`);
    expect(read('deploy/mens-social')).toContain(`runuser -u ${valueIn(unit, 'User')} `);
  }
});

test("the units' commands run with the shipped settings", async () => {
  const { dataDir, remove } = await freshStorage(null);
  onTestFinished(remove);
  const env = { ...shipped, PORT: '0', DATA_DIR: `${dataDir}/data`, BACKUP_DIR: `${dataDir}/backups` };
  const argumentsOf = (unit: string) => valueIn(unit, 'ExecStart').split(' ').slice(1);
  const server = await spawnServer(env, ...argumentsOf(SERVICE));
  const backup = await runCommand(env, ...argumentsOf(BACKUP));
  expect([backup.code, (await server.stop()).code]).toEqual([0, 0]);
});

test("the operator's page names every shipped file and every setting", () => {
  const page = read('docs/operator.md');
  const names = [...readdirSync(new URL('deploy', root)), ...Object.keys(environmentSchema.shape)];
  expect(names.filter((name) => !page.includes(name))).toEqual([]);
});
