import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { RefusalError } from '../../../server/src/errors';
import { ok, startServer, type Member, type TestServer } from '../../../server/test/support/server';
import { backoffMs } from '@/utils/backoff';
import { Phone } from '../support/phone';

let server: TestServer;
let sam: Member;

beforeEach(async () => {
  server = await startServer();
  sam = await server.signUp();
});
afterEach(() => server.close());

/** A kind of write with nothing of its own but a real route, so that these tests are about the outbox alone. */
async function loadTickets() {
  const { createWrites } = await import('@/sync/outbox');
  const { http } = await import('@/api/client');
  const writes = createWrites<{ id: string; text: string }>({
    kind: 'ticket',
    schema: z.object({ id: z.string(), text: z.string() }),
    record: ({ id }) => id,
    send: async ([ticket]) => void (await http.post('/support', { ...ticket, type: 'problem', appVersion: '1.0.0' })),
  });
  return { ...writes, ticketsPart: writes };
}

async function phoneOf(member: Member) {
  const phone = await new Phone({ url: server.url, now: server.clock.now }, loadTickets).launch();
  await phone.signIn(member.email, member.password);
  return phone;
}

const ticket = (text = 'The cup is upside down.') => ({ id: randomUUID(), text });
const textsOnServer = async (member: Member) => (await ok(member.get('/support'))).items.map(({ text }) => text);
const stateOf = (phone, { id }) => phone.stores.waiting().get(id)?.state;
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

test('a write made offline outlives a killed app', async () => {
  const phone = await phoneOf(sam);
  phone.network = 'down';
  await phone.stores.add([ticket()]);
  await phone.launch();
  expect(phone.spine.unsentCount()).toBe(1);

  phone.network = 'up';
  await phone.settle();
  expect(await textsOnServer(sam)).toEqual(['The cup is upside down.']);
  await phone.launch();
  expect(phone.spine.unsentCount()).toBe(0);
});

test('lost answers get three retries, then wait for a tap, and count once', async () => {
  const phone = await phoneOf(sam);
  const write = ticket();
  phone.network = (line) => (line === 'POST /support' ? 'loses-answers' : 'up');
  await phone.stores.add([write]);
  await eventually(() => expect(stateOf(phone, write)).toBe('stalled'));
  expect(phone.requests.filter(({ line }) => line === 'POST /support')).toHaveLength(4);

  phone.network = 'up';
  phone.stores.retry([write.id]);
  await eventually(() => expect(phone.spine.unsentCount()).toBe(0));
  expect(await textsOnServer(sam)).toHaveLength(1);
});

test('a server that fails four times is named as the cause, and gets the write within a minute, with no tap', async () => {
  const phone = await phoneOf(sam);
  const write = ticket();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const failing = vi
    .spyOn(server.ctx.database, 'transact')
    .mockRejectedValue(new RefusalError(503, 'busy', 'The server is busy.'));
  await phone.stores.add([write]);
  await eventually(() =>
    expect(phone.stores.waiting().get(write.id)).toMatchObject({ state: 'stalled', cause: 'The server is busy.' }),
  );
  failing.mockRestore();
  vi.advanceTimersByTime(60_000);
  await eventually(() => expect(phone.spine.unsentCount()).toBe(0));
  expect(await textsOnServer(sam)).toHaveLength(1);
  expect(Math.max(...Array.from({ length: 1000 }, () => backoffMs(Infinity)))).toBeLessThan(60_000);
});

test('a fault in the app is not called Offline, and is logged without his words', async () => {
  const phone = await phoneOf(sam);
  const write = ticket('My secret sin\n    at words.js:1:1');
  vi.spyOn(phone.spine.http, 'post').mockRejectedValue(new TypeError(`Cannot read ${write.text}`));
  await phone.stores.add([write]);
  await eventually(() => expect(phone.stores.waiting().get(write.id).cause).toContain('in the app'));
  expect(phone.storage.get('device:error-log')).toMatch(/sending ticket: TypeError outbox\.test\.ts:\d+/);
  expect(phone.storage.get('device:error-log')).not.toMatch(/secret|words/);
});

test('a refused write keeps its text and its reason, and holds up no other', async () => {
  const phone = await phoneOf(sam);
  const tooShort = ticket('Short');
  await phone.stores.add([tooShort, ticket()]);
  await eventually(() => expect(stateOf(phone, tooShort)).toBe('refused'));
  await eventually(() => expect(phone.spine.unsentCount()).toBe(1));
  await phone.launch();
  expect(phone.stores.waiting().get(tooShort.id)).toEqual({
    payload: tooShort,
    state: 'refused',
    code: 'invalid',
    refusal: expect.stringContaining('10 characters'),
  });
  expect(await textsOnServer(sam)).toHaveLength(1);
});

test('with storage full the save fails, and the earlier write stands', async () => {
  const phone = await phoneOf(sam);
  const first = ticket();
  phone.network = 'down';
  await phone.stores.add([first]);
  phone.storageFull = true;
  await expect(phone.stores.add([{ ...first, text: 'Words that found no room.' }])).rejects.toThrow('storage is full');
  expect(phone.stores.waiting().get(first.id).payload).toEqual(first);

  phone.network = 'up';
  await phone.settle();
  expect(await textsOnServer(sam)).toEqual([first.text]);
});

test('with storage full and a network, the server’s answer decides whether the save succeeded', async () => {
  const phone = await phoneOf(sam);
  phone.storageFull = true;
  await phone.stores.add([ticket()]);
  await expect(phone.stores.add([ticket('Short')])).rejects.toThrow('10 characters');
  expect([await textsOnServer(sam), phone.spine.unsentCount()]).toEqual([['The cup is upside down.'], 0]);
});

test('a write that is still being stored outlives the answer to the one before it', async () => {
  const phone = await phoneOf(sam);
  const first = ticket();
  let answer, store;
  phone.network = () => new Promise((resolve) => (answer = resolve));
  await phone.stores.add([first]);
  phone.network = 'down';
  phone.storageDelay = new Promise((resolve) => (store = resolve));
  const saving = phone.stores.add([{ ...first, text: 'The saucer is missing.' }]);
  answer('up');
  await eventually(async () => expect(await textsOnServer(sam)).toHaveLength(1));
  store();
  await saving;
  await phone.launch();
  expect(phone.stores.waiting().get(first.id).payload.text).toBe('The saucer is missing.');
});

test.each([401, 403, 413])('a proxy’s own JSON %i refuses nothing and signs nobody out', async (status) => {
  const phone = await phoneOf(sam);
  const write = ticket();
  const { defaults } = phone.spine.http;
  const { adapter } = defaults;
  defaults.adapter = async (config) => {
    const response = { status, statusText: '', config, headers: {}, data: { code: 'blocked', message: 'Blocked.' } };
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, undefined, response);
  };
  await phone.stores.add([write]);
  await phone.spine.flushOutbox();
  expect([stateOf(phone, write), phone.spine.useAccount.getState().status]).toEqual(['waiting', 'signedIn']);

  defaults.adapter = adapter;
  await eventually(async () => expect(await textsOnServer(sam)).toHaveLength(1));
});

test('after a 401 his unsent work waits for him, and is never sent as another man', async () => {
  const dan = await server.signUp();
  const phone = await phoneOf(sam);
  phone.network = 'down';
  await phone.stores.add([ticket()]);
  await ok(server.as(phone.secrets.get('token')).post('/auth/logout'));
  phone.network = 'up';
  phone.foreground();
  await eventually(() => expect(phone.spine.useAccount.getState().status).toBe('signedOut'));

  await phone.signIn(dan.email, dan.password);
  expect(phone.spine.unsentCount()).toBe(0);
  await phone.spine.signOut();
  await phone.signIn(sam.email, sam.password);
  await phone.settle();
  expect([await textsOnServer(sam), await textsOnServer(dan)]).toEqual([['The cup is upside down.'], []]);
});

test('signing out offline wipes the phone, and ends the session at the next launch', async () => {
  const phone = await phoneOf(sam);
  const session = server.as(phone.secrets.get('token'));
  phone.network = 'down';
  await phone.stores.add([ticket()]);
  await phone.spine.signOut();
  expect(JSON.stringify([...phone.storage])).not.toContain(sam.id);
  expect((await session.get('/me')).status).toBe(200);

  phone.network = 'up';
  await phone.launch();
  await eventually(async () => expect((await session.get('/me')).status).toBe(401));
  await eventually(() => expect([...phone.secrets.keys()].filter((name) => name.includes('token'))).toEqual([]));
});

test('a token that outlived a reinstall signs nobody in', async () => {
  const phone = await phoneOf(sam);
  await phone.kill();
  phone.storage.clear();
  await phone.launch();
  expect(phone.spine.useAccount.getState().status).toBe('signedOut');
  expect([...phone.secrets.keys()].filter((name) => name.includes('token'))).toEqual([]);
});

test('edit times follow the server’s clock, offline after a relaunch too', async () => {
  const phone = await phoneOf(sam);
  phone.clockErrorMs = 3 * 3_600_000;
  await phone.spine.syncNow();
  phone.network = 'down';
  await phone.launch();
  const [before, edit, after] = [server.clock.now(), phone.spine.editTime(), server.clock.now()];
  expect(edit).toBeGreaterThan(before - 60_000);
  expect(edit).toBeLessThan(after + 60_000);
});

test('a change of timezone is reported once', async () => {
  const phone = await phoneOf(sam);
  phone.timezone = 'Asia/Tokyo';
  await phone.spine.syncNow();
  expect((await ok(sam.get('/me'))).timezone).toBe('Asia/Tokyo');

  await ok(sam.patch('/me', { timezone: 'America/Lima' }));
  await phone.spine.syncNow();
  expect((await ok(sam.get('/me'))).timezone).toBe('America/Lima');
});
