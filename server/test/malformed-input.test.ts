import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { useEveryFeature } from './support/full-account';
import { picture, sendFile } from './support/groups';
import { ok, startServer } from './support/server';

const server = await startServer({ now: '2026-06-10T08:00:00Z' });
afterAll(() => server.close());

const HOSTILE = [
  ...[undefined, null, true, [], {}, [null], [[[[[]]]]], { length: 1e9 }, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '%',
    "'; --",
    '__proto__',
    '../..',
    'x'.repeat(50_000),
    '9'.repeat(40),
    '1.1',
    randomUUID(),
  ],
  ...['2026-02-30', '0000-01-01', '1970-01-01', '2999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
];

const { paths } = await ok(server.stranger.get('/openapi.json'));
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [method.toUpperCase(), path, operation] as const),
);

/** A value that the schema allows, so that the one field being spoiled is what the route trips over. */
function plausible(schema, name: string, known) {
  if (name in known) return known[name];
  if (schema.anyOf ?? schema.oneOf) return plausible((schema.anyOf ?? schema.oneOf)[0], name, known);
  if (schema.enum ?? schema.const) return schema.const ?? schema.enum[0];
  if (schema.type === 'object')
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([key, field]) => [key, plausible(field, key, known)]),
    );
  if (schema.type === 'array') return [plausible(schema.items, '', known)];
  const byFormat = { uuid: randomUUID(), date: '2026-06-10', 'date-time': '2026-06-10T08:30:00Z' };
  return byFormat[schema.format] ?? { integer: 1, number: 1, boolean: true, null: null }[schema.type] ?? 'plain enough';
}

/** Every way to replace one part of `value`, at any depth. */
function* spoiled(value, bad) {
  yield bad;
  if (typeof value !== 'object' || value === null) return;
  for (const key of Object.keys(value))
    for (const part of spoiled(value[key], bad))
      yield Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part });
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed().slice(0, 2000));

async function twoMen() {
  const [man, friend] = await Promise.all([server.signUp(), server.signUp()]);
  return { man, friend, ...(await useEveryFeature(friend, man, 'His')) };
}
const untouched = await twoMen();

test.each(operations)('%s %s never fails on malformed input', async (method, path, operation) => {
  const { man, friend, group, checkIn, friends, note, habit } = method === 'GET' ? untouched : await twoMen();
  const own = {
    notes: note.id,
    habits: habit.id,
    groups: group.id,
    checkins: method === 'PUT' ? checkIn.id : friends.id,
  };
  const caller = /^\/(notes|habits)/.test(path) ? friend : man;
  const known = {
    ...{
      email: caller.email,
      password: 'not his password',
      timezone: 'UTC',
      code: '12345678',
      verseReminderTime: '07:00',
    },
    ...{ habitIds: [group.run], habitId: group.run, userId: friend.id, targetId: checkIn.id, photoKey: null },
    ...{ reference: 'John 3:16', verseReference: 'John 3:16', cursor: undefined, notes: undefined, habits: undefined },
  };
  const parameters = (place: string, values) =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter((parameter) => parameter.in === place)
        .map(({ name, schema }) => [name, plausible(schema, name, values)]),
    );
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const { notes, habits, ...inBody } = known;
  const request = {
    params: parameters('path', { ...known, id: own[path.split('/')[1]] ?? randomUUID() }),
    query: parameters('query', { ...known, notes, habits, reading: undefined, account: undefined }),
    body: bodySchema && plausible(bodySchema, '', inBody),
  };

  const attempts = HOSTILE.flatMap((bad) => [
    ...['params', 'query'].flatMap((place) =>
      Object.keys(request[place]).map((name) => ({ ...request, [place]: { ...request[place], [name]: bad } })),
    ),
    ...(bodySchema ? [...spoiled(request.body, bad)].map((body) => ({ ...request, body })) : []),
  ]);
  const oversized = method === 'GET' ? [] : [{ ...request, body: 'x'.repeat(6_000_000) }];
  const sampled = fc
    .sample(fc.shuffledSubarray(attempts, { minLength: Math.min(attempts.length, 150) }), { seed: 7, numRuns: 1 })[0]
    .slice(0, 150);

  for (const { params, query, body } of [...sampled, ...oversized, request]) {
    const search = Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${inUrl(value)}`,
    );
    const url = `${path.replace(/{(\w+)}/g, (_, name) => inUrl(params[name]))}?${search.join('&')}`;
    const headers = { authorization: `Bearer ${caller.token}`, 'content-type': 'application/json' };
    const answer = await server.app.inject({ method, url, headers, payload: JSON.stringify(body) });
    const sent = `${url} ${JSON.stringify(body)}`.slice(0, 600);
    expect(answer.statusCode, sent).toBeLessThan(500);
    if (answer.statusCode >= 400) expect(Object.keys(answer.json()), sent).toEqual(['code', 'message']);
  }
  for (const member of [man, friend]) expect((await member.get('/me/export')).status).toBeLessThan(500);
});

test('a megabyte of stacked accents is refused without being composed, and text at its limit still is', async () => {
  const signUp = (displayName: string) =>
    server.stranger.post('/auth/signup', { displayName, email: 'accents@example.com', password: 'long enough' });
  const stacked = await signUp(`a${'\u0301'.repeat(250_000)}${'\u0316'.repeat(250_000)}`);
  expect(stacked).toMatchObject({ status: 400, body: { message: expect.stringContaining('too long') } });
  expect((await ok(signUp(` ${'ᾂ'.normalize('NFD').repeat(40)} `))).user.displayName).toBe('ᾂ'.repeat(40));
});

test('an endless list of weekdays is refused for its length, unread', async () => {
  const { body } = await untouched.man.post('/habits', { name: 'Run', weekdays: Array(400_000).fill(9) });
  expect(body.message).toBe('Give each weekday once.');
});

test('an image that is cut short or claims a vast size is refused', async () => {
  const man = await server.signUp();
  const jpeg = await picture(400, 300).jpeg().toBuffer();
  const vast = Buffer.from(jpeg);
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  vast.writeUInt32BE(0xfde8_fde8, frame + 5);
  for (const bytes of [vast, jpeg.subarray(0, 20), jpeg.subarray(0, jpeg.length >> 1), Buffer.alloc(0)])
    expect([400, 413, 415]).toContain((await sendFile(man, bytes)).status);
});
