import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { ok, startServer } from '../../../server/test/support/server';
import { Phone } from '../support/phone';

const server = await startServer();
afterAll(() => server.close());
let sam;
beforeEach(async () => void (sam = await server.signUp()));

const kept = (id: string) => ({ id, value: { text: 'The words.', translation: 'WEB' }, at: 1 });
const keepElsewhere = (id: string) => ok(sam.post('/sync/keptVerses', { records: [kept(id)] }));

/** `release.schema` stands for what the installed release knows of kept verses: nothing, if it is null. */
async function openPhone(release: { schema?: z.ZodType | null } = {}) {
  const phone = new Phone({ url: server.url, now: server.clock.now }, async () => {
    const { keptVerseKind } = await import('@mens-social/core/records/kept-verse');
    const { createRecords } = await import('@/sync/records');
    const { schema = keptVerseKind.schema } = release;
    return {
      ...(await import('@/store/settings')),
      ...(schema && { keptPart: createRecords({ ...keptVerseKind, schema }, { onChange() {} }) }),
    };
  });
  await phone.launch();
  await phone.signIn(sam.email, sam.password);
  return phone;
}

const sent = (phone) => phone.requests.splice(0).map(({ line }) => line);

/** Returns the records that the phone's next pull is sent. */
async function nextPull(phone) {
  const pulled = [];
  const { response } = phone.spine.http.interceptors;
  const watching = response.use((answer) => (pulled.push(...(answer.data.records?.changed?.keptVerses ?? [])), answer));
  await phone.spine.syncNow();
  response.eject(watching);
  return pulled;
}

async function saveOn(phone, id: string) {
  await phone.stores.keptPart.save([kept(id)]);
  await vi.waitUntil(() => phone.spine.unsentCount() === 0);
}

test('a save is one request, reaches his other phone, and is not pulled back', async () => {
  const phone = await openPhone();
  await vi.waitUntil((await import('@/api/socket')).isSocketOpen);
  const other = await openPhone();
  await phone.settle();
  sent(phone);
  await saveOn(phone, 'John 3:16');
  await vi.waitUntil(() => other.stores.keptPart.get('John 3:16'), { timeout: 5000 });
  expect(sent(phone)).toEqual(['POST /sync/keptVerses']);
  expect(await nextPull(phone)).toEqual([]);
});

test('a save does not move the cursor past another phone’s write', async () => {
  const phone = await openPhone();
  phone.network = (line) => (line.startsWith('GET') ? 'down' : 'up');
  await keepElsewhere('Psalm 1:1');
  await saveOn(phone, 'John 3:16');
  phone.network = 'up';
  await phone.settle();
  expect(phone.stores.keptPart.get('Psalm 1:1')).toEqual(kept('Psalm 1:1'));
});

const withoutTranslation = z.object({ value: z.object({ text: z.string() }), at: z.number(), id: z.string() });

test.each([
  ['a kind', null, false],
  ['a field', withoutTranslation, false],
  ['a field, and stored no schemas as in 1.1.0', withoutTranslation, true],
])(
  'after a release that did not know %s, the phone pulls everything once and sends nothing',
  async (_, schema, asReleased) => {
    await keepElsewhere('John 3:16');
    const release = { schema };
    const phone = await openPhone(release);
    await phone.kill();
    if (asReleased) expect(phone.storage.delete(`account:${sam.id}:records-schemas`)).toBe(true);
    release.schema = undefined;
    sent(phone);
    await phone.launch();
    await phone.settle();
    expect(phone.stores.keptPart.all()).toEqual([kept('John 3:16')]);
    expect(sent(phone).filter((line) => line.startsWith('POST /sync'))).toEqual([]);

    await phone.launch();
    expect(await nextPull(phone)).toEqual([]);
    expect(phone.stores.keptPart.all()).toEqual([kept('John 3:16')]);
  },
);
