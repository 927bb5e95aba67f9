import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { runCommand } from './support/command';
import { nextEvent, ok, startServer } from './support/server';

const server = await startServer();
afterAll(() => server.close());

const problem = { type: 'problem', text: 'The cup stays empty.', appVersion: '1.0.0' };
const tickets = (...args: string[]) => runCommand(server.env, 'tickets', ...args);

test('acceptance 12: a problem report of 20 characters is listed as open, for its author only', async () => {
  const [man, other] = [await server.signUp(), await server.signUp()];
  await ok(man.post('/support', problem));
  expect((await ok(man.get('/support'))).items).toMatchObject([{ ...problem, status: 'open', answer: null }]);
  expect((await ok(other.get('/support'))).items).toEqual([]);
});

test.each([
  ['too short', 'The message needs at least 10 characters.'],
  ['x'.repeat(1001), 'The message is 1 character too long (1000 at most).'],
])('a message of the wrong length is refused (%#)', async (text, message) => {
  const man = await server.signUp();
  expect((await man.post('/support', { ...problem, text })).body.message).toBe(message);
});

test('retries make one ticket, and its id shows it to nobody else', async () => {
  const [man, other] = [await server.signUp(), await server.signUp()];
  const ticket = { ...problem, id: randomUUID() };
  await Promise.all([1, 2, 3, 4].map(() => ok(man.post('/support', ticket))));
  expect((await ok(man.get('/support'))).items).toHaveLength(1);
  expect((await other.post('/support', ticket)).status).toBe(409);
});

test('the editor answers and closes a ticket while the server runs', async () => {
  const man = await server.signUp();
  const { id } = await ok(man.post('/support', problem));
  const socket = await man.connect();
  const told = Promise.all([nextEvent(socket, 'support:changed'), nextEvent(socket, 'sync')]);
  await tickets('answer', id.slice(0, 8), 'Hold it for a second.');
  await told;
  expect((await ok(man.get('/activity'))).items).toMatchObject([{ kind: 'support_answer', read: false }]);
  expect((await ok(man.get('/support'))).items).toMatchObject([
    { status: 'answered', answer: 'Hold it for a second.' },
  ]);
  await tickets('close', id);
  const [closed, missing] = await Promise.all([tickets('list', '--status', 'closed', '--json'), tickets('show', '%')]);
  expect(JSON.parse(closed.stdout)).toMatchObject([{ id, email: man.email, answer: 'Hold it for a second.' }]);
  expect(missing).toEqual({ code: 1, stdout: '', stderr: 'No ticket has the id %.\n' });
});

test('the editor reads an error log that was attached, and it is in the download', async () => {
  const man = await server.signUp();
  const log = 'saving: TypeError app.js:1:2\npulling: RangeError app.js:3:4';
  const ticket = await ok(man.post('/support', { ...problem, log }));
  expect(ticket.hasLog).toBe(true);
  expect((await tickets('show', ticket.id)).stdout).toMatch(/^log +saving: TypeError.*\n +pulling: RangeError/m);
  expect((await ok(man.get('/me/export'))).tickets).toMatchObject([{ log }]);
  expect((await man.post('/support', { ...problem, log: 'x'.repeat(8001) })).status).toBe(400);
});

test("a member's text cannot drive the editor's terminal", async () => {
  const man = await server.signUp({ displayName: 'Red\u001b[31m' });
  const text = 'Clear\u001b[2J\u009b2J\r\u202eback\nstatus  closed';
  const { id } = await ok(man.post('/support', { ...problem, text }));
  const [list, shown, json] = await Promise.all([tickets('list'), tickets('show', id), tickets('show', id, '--json')]);
  for (const { stdout } of [list, shown, json]) {
    expect(stdout).toContain('Clear');
    expect(stdout.replaceAll('\n', '')).not.toMatch(/[\p{Cc}\u202e]/u);
  }
  expect(shown.stdout.match(/^status/gm)).toHaveLength(1);
  expect(JSON.parse(json.stdout).text).toBe(text);
});
