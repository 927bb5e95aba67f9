import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS } from '@mens-social/core/days';
import { recallFor } from '@mens-social/core/notes/recall';
import { blankNote, editNote } from '@mens-social/core/records/note';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

test('a large notebook’s glance shows what the whole would, and keeps no deleted words', async () => {
  const server = await startServer({ now: '2027-01-06T12:00Z' });
  onTestFinished(() => server.close());
  const sam = await server.signUp();
  const { verse } = await ok(sam.get('/verse/today'));
  const notes = Array.from({ length: 600 }, (_, n) => {
    const at = server.clock.now() - (n + 48) * (DAY_MS / 24);
    const link = n === 500 ? { date: null, reference: verse.reference } : null;
    return editNote(blankNote(randomUUID(), at), { text: `Entry ${n}.`, pinned: n % 200 === 50, verse: link }, at);
  });
  for (let n = 0; n < 600; n += 100) await ok(sam.post('/sync/notes', { records: notes.slice(n, n + 100) }));

  const phone = new Phone({ url: server.url, now: server.clock.now }, async () => ({
    ...(await import('@/store/reading/reads')),
    ...(await import('@/store/notes/notebook')),
    ...(await import('@/store/notes/glance')),
  }));
  const stored = () => [...phone.storage].find(([key]) => key.endsWith('notebook-glance'))?.[1] ?? '';
  await phone.launch();
  await phone.signIn(sam.email, sam.password);
  await vi.waitUntil(() => stored().includes('Entry 500.'), { timeout: 10_000 });

  await phone.launch();
  const { entries, counts, covers } = phone.stores.useGlance.getState().glance;
  expect([phone.stores.useNotebook.getState().status, counts.total]).toEqual(['loading', 600]);
  await phone.stores.loadNotebook();
  const whole = phone.stores.useNotebook.getState().entries;
  expect(entries.slice(0, 10)).toEqual(whole.slice(0, 10));
  const week = (of) =>
    [0, 1, 2, 3, 4, 5, 6].map((n) => addDays(verse.date, n)).map((day) => recallFor(of, day, covers[day]));
  expect(week(entries)).toEqual(week(whole));
  expect(new Set(week(whole).map(({ reason }) => reason))).toEqual(new Set(['passage', 'day', 'pin']));

  await phone.launch();
  await ok(sam.delete(`/notes/${notes[500].id}`));
  await phone.settle();
  await vi.waitUntil(() => stored().includes('"total":599'), { timeout: 10_000 });
  expect([...phone.storage.values()].join()).not.toContain('Entry 500.');
});
