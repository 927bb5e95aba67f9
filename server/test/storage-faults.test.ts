import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createGroup, picture, sendFile, uploadPhoto } from './support/groups';
import { ok, startServer } from './support/server';

test('a database with no room refuses writes clearly, still reads, and recovers with every acknowledged note', async () => {
  const server = await startServer({ env: { DATABASE_URL: '' } });
  onTestFinished(server.close);
  const man = await server.signUp();
  // At this limit SQLite fails as it does on a full disk.
  const allowPages = (pages: number) =>
    server.ctx.write((trx) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(trx));
  const write = () => man.post('/notes', { text: '✝'.repeat(280) });

  await allowPages(1);
  // The pages that the migrations left free fill first.
  const answers = [await write()];
  while (answers.length < 1000 && answers.every(({ status }) => status < 300))
    answers.push(...(await Promise.all(Array.from({ length: 20 }, write))));
  const saved = answers.filter(({ status }) => status < 300).map(({ body }) => body.id);
  const refused = answers.filter(({ status }) => status >= 300).map(({ status, body }) => `${status} ${body.code}`);
  expect(new Set(refused)).toEqual(new Set(['503 storage_full']));
  await ok(man.get('/notes'));

  await allowPages(1_000_000);
  saved.push((await ok(write())).id);
  await server.restart();
  expect((await ok(man.get('/notes'))).items.map(({ id }) => id).sort()).toEqual(saved.sort());
});

test('while photos cannot be stored an upload is told to wait, and check-ins go on', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const man = await server.signUp();
  const group = await createGroup(man, [], { startDate: '2020-01-01' });
  await writeFile(join(server.dataDir, 'photos'), 'a file where the folder belongs');

  expect(await sendFile(man, await picture().jpeg().toBuffer())).toMatchObject({
    status: 503,
    body: { code: 'photos_unavailable' },
  });
  await ok(group.checkIn(man));
  await rm(join(server.dataDir, 'photos'));
  const { photoKey } = await ok(group.checkIn(man, { photoKey: await uploadPhoto(man) }));
  await ok(man.get(`/media/${photoKey}`));
});
