import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { addDatedBackup } from '../src/backup/dated';
import { manifestFile } from '../src/backup/format';
import { checkMail, checkPublicAddress } from '../src/doctor/network';
import { checkSettings } from '../src/doctor/settings';
import { checkBackup } from '../src/doctor/storage';
import { readSettings } from '../src/settings';
import { runCommand } from './support/command';
import { startServer } from './support/server';
import { freshStorage } from './support/storage';

const smtp = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ password }, _, done) => (password === 'r@ght' ? done(null, { user: 1 }) : done(new Error(password))),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const smtpUrl = (password: string) => `smtp://elder:${password}@127.0.0.1:${smtp.server.address().port}`;
const server = await startServer();
afterAll(() => server.close().then(() => smtp.close()));

const problem = (words: string) => [{ saw: expect.stringContaining(words), remedy: expect.any(String) }];

test('a server that is set up whole is well', async () => {
  const env = { ...server.env, PUBLIC_URL: server.url, SMTP_URL: smtpUrl('r%40ght'), OPERATOR_EMAIL: 'a@example.org' };
  if (!env.DATABASE_URL) await runCommand(env, 'backup', '--keep', '1');
  expect(await runCommand(env, 'doctor')).toMatchObject({ code: 0, stdout: expect.stringContaining('All is well.') });
});

test('with nothing set up, one run names every problem and exits with 1', async () => {
  const { env, remove } = await freshStorage(null);
  onTestFinished(remove);
  const { code, stdout } = await runCommand(env, 'doctor');
  const wrong = [...stdout.matchAll(/^WRONG +([\w ]+):.*\n {7}\S/gm)].map(([, name]) => name);
  expect([code, wrong]).toEqual([1, ['Settings', 'Database', 'Mail', 'Public address', 'Backup']]);
});

test('a wrong mail password is named as that, and is not repeated', async () => {
  const findings = await checkMail(readSettings({ SMTP_URL: smtpUrl('mistyped') }));
  expect(findings).toEqual(problem('refused the sign-in'));
  expect(JSON.stringify(findings)).not.toContain('mistyped');
});

test.each([
  [200, 'Something other'],
  [302, 'Something other'],
  [502, 'error 502'],
  [undefined, 'cannot be reached'],
])('a public address that answers %s is a problem', async (status, words) => {
  const other = createServer((request, response) =>
    status ? response.writeHead(status, { location: `${server.url}/health` }).end() : request.destroy(),
  );
  await once(other.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void other.close());
  const settings = readSettings({ PUBLIC_URL: `http://127.0.0.1:${other.address().port}` });
  expect(await checkPublicAddress(settings)).toEqual(problem(words));
});

test.each([
  ['http://men.example.org', 'plain HTTP'],
  ['https://men.example.org', 'TRUST_PROXY'],
])('%s with no proxy named is a problem', (PUBLIC_URL, words) => {
  expect(checkSettings(readSettings({ PUBLIC_URL, OPERATOR_EMAIL: 'a@example.org' }))).toEqual(problem(words));
});

test('a backup that is old, from the future or short of photos is a problem', async () => {
  const embedded = await startServer({ env: { DATABASE_URL: '' } });
  onTestFinished(embedded.close);
  const { settings } = embedded.ctx;
  const file = manifestFile((await addDatedBackup(settings, settings.backupDir, 1)).folder);
  const manifest = JSON.parse(await readFile(file, 'utf8'));
  const inHours = (hours: number) => ({ createdAt: new Date(Date.now() + hours * 3_600_000) });
  for (const [changes, words] of [
    [inHours(-30), '30 hours old'],
    [inHours(30), 'future'],
    [{ missingPhotos: ['lost'] }, 'lacks 1 photo'],
  ]) {
    await writeFile(file, JSON.stringify({ ...manifest, ...changes }));
    expect(await checkBackup(settings)).toEqual(problem(words));
  }
});
