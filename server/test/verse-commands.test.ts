import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { starterVerse } from '../src/verses/starter';
import { runCommand } from './support/command';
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

test('one bad row, or a file that is not UTF-8, stops the whole import', async () => {
  const header = 'date,reference,reflection\n';
  const [badRow, latin] = [
    await importing(`${header}2027-03-04,John 3:16,Good.\n2027-03-05,John 3:99,Bad.\n`),
    await importing(Buffer.from(`${header}2027-03-04,John 3:16,Café.\n`, 'latin1')),
  ];
  expect(badRow).toMatchObject({ code: 1, stderr: expect.stringMatching(/^Line 3: John 3 ends at verse 36/) });
  expect(latin).toMatchObject({ code: 1, stderr: expect.stringContaining('save it as "CSV UTF-8"') });
  expect(await stored()).toEqual([]);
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
