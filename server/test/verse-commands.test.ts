import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import iconv from 'iconv-lite';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { starterVerse } from '../src/reading/starter';
import { runCommand, spawnCommand } from './support/command';
import { ok, startServer, type TestServer } from './support/server';

let server: TestServer;
beforeEach(async () => void (server = await startServer({ now: '2027-03-04T08:00:00Z' })));
afterEach(() => server.close());

const verses = (...args) => runCommand(server.env, 'verses', ...args);
const stored = () => server.ctx.db.selectFrom('dailyVerses').selectAll().orderBy('date').execute();

async function importing(content, ...options) {
  const file = join(server.dataDir, 'verses.csv');
  await writeFile(file, content);
  return verses('import', file, ...options);
}

const sheet =
  '\ufeffDate;Reference;Reflection\r\n04/03/2027;prov 27:17;Call one man.\r\n05/03/2027;John 11:35;=Weep.\r\n';

test('an import reaches members while the server runs, after a dry run that stores nothing', async () => {
  expect((await importing(sheet, '--dry-run', '--date-order', 'dmy')).stdout).toContain('Would import 2 verses');
  expect(await stored()).toEqual([]);

  expect(await importing(sheet, '--date-order', 'dmy')).toMatchObject({
    code: 0,
    stdout: 'Imported 2 verses, 2027-03-04 to 2027-03-05: 2 new, 0 replaced, 0 unchanged.\n',
  });
  expect((await ok((await server.signUp()).get('/verse/today'))).verse).toEqual({
    date: '2027-03-04',
    reference: 'Proverbs 27:17',
    text: 'Iron sharpens iron; so a man sharpens his friend’s countenance.',
    reflection: 'Call one man.',
    translation: 'WEB',
  });
});

test('one bad row stops the whole import', async () => {
  const badRow = await importing('date,reference,reflection\n2027-03-04,John 3:16,Good.\n2027-03-05,John 3:99,Bad.\n');
  expect(badRow).toMatchObject({ code: 1, stderr: expect.stringMatching(/^Line 3: John 3 ends at verse 36/) });
  expect(await stored()).toEqual([]);
});

test('Windows-1252, UTF-16 and a workbook with date cells give what the UTF-8 file gives', async () => {
  const csv =
    'date,reference,reflection\r\n2027-03-04,John 3:16,Meet at the café.\r\n2027-04-05,John 11:35,God’s near.\r\n';
  await importing(csv);
  const same = '0 new, 0 replaced, 2 unchanged';
  expect((await importing(iconv.encode(csv, 'windows-1252'))).stdout).toContain(same);
  expect((await importing(iconv.encode(csv.replaceAll(',', '\t'), 'utf-16'))).stdout).toContain(same);
  expect((await verses('import', join(import.meta.dirname, 'fixtures/verses.xlsx'))).stdout).toContain(same);
});

test('a removed day goes back to the starter year, and a man who read it keeps his passage', async () => {
  await importing(sheet, '--date-order', 'dmy');
  const [early, late] = [await server.signUp(), await server.signUp()];
  await ok(early.post('/verse/read'));
  expect((await verses('remove', '2027-03-04')).stdout).toBe('Removed 1 verse on 2027-03-04.\n');
  expect((await ok(early.get('/verse/today'))).verse.reflection).toBe('Call one man.');
  expect((await ok(late.get('/verse/today'))).verse).toEqual(starterVerse('2027-03-04'));
  expect(await stored()).toMatchObject([{ date: '2027-03-05' }]);
  expect(await verses('remove', '2027-03-04')).toMatchObject({ code: 1, stderr: expect.stringContaining('no verse') });
});

test('a command makes no database where there is none, and says how to', async () => {
  const env = { DATA_DIR: join(server.dataDir, 'mistyped') };
  const file = join(server.dataDir, 'verses.csv');
  await writeFile(file, 'date,reference,reflection\n2027-03-04,John 3:16,Good.\n');
  for (const command of [
    ['verses', 'import', file],
    ['tickets', 'list'],
  ])
    expect(await runCommand(env, ...command)).toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(/^There is no database in .*mistyped.*mens-social serve/),
    });
  expect((await runCommand(env, 'verses', 'import', file, '--dry-run')).stdout).toMatch(
    /1 verse. There is no database/,
  );
  expect(existsSync(env.DATA_DIR)).toBe(false);
});

test('an export ends quietly when its reader stops', async () => {
  const { child, finished } = spawnCommand(server.env, [
    'verses',
    'export',
    '--starter',
    '--from',
    '2027-01-01',
    '--to',
    '2035-01-01',
  ]);
  child.stdout.once('data', () => child.stdout.destroy());
  expect(await finished).toMatchObject({ code: 0, stderr: '' });
});

test('a day that is set is listed beside the starter year, and its export imports unchanged', async () => {
  await verses('set', '4 March 2027', 'jn 11:35', '=Weep, "too".', '--text', 'Jesus wept.', '--translation', 'KJV');
  const [listed, exported] = await Promise.all([
    verses('list', '--from', '2027-03-04', '--to', '2027-03-05', '--json'),
    verses('export'),
  ]);
  expect(JSON.parse(listed.stdout)).toMatchObject([
    { source: 'editor', reference: 'John 11:35', translation: 'KJV', reflection: '=Weep, "too".' },
    { source: 'starter', ...starterVerse('2027-03-05') },
  ]);
  expect(exported.stdout).toContain(`"'=Weep, ""too""."`);
  expect((await importing(exported.stdout)).stdout).toContain('0 new, 0 replaced, 1 unchanged');
});

test('the starter year exports for review, and imports whole', async () => {
  const { stdout } = await verses('export', '--starter', '--from', '2028-01-01', '--to', '2029-12-31');
  expect((await importing(stdout)).stdout).toContain('731 new');
  const rows = await stored();
  expect(rows).toEqual(rows.map(({ date }) => starterVerse(date)));
});

test('through npm, a relative path starts where the editor stands', async () => {
  await writeFile(join(server.dataDir, 'here.csv'), 'date,reference,reflection\n2027-03-04,John 3:16,Good.\n');
  // As npm runs a script: in the project's root, with the folder that it was called from in INIT_CWD.
  const asNpm = { cwd: join(import.meta.dirname, '../..'), env: { ...server.env, INIT_CWD: server.dataDir } };
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/cli.ts', 'verses', 'import', 'here.csv'],
    asNpm,
  );
  expect(await stored()).toHaveLength(1);
});
