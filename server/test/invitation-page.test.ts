import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ok, startServer } from './support/server';

let server;
let leader;

beforeEach(async () => {
  const webRoot = fileURLToPath(new URL('../../app/public', import.meta.url));
  server = await startServer({ now: '2027-01-06T07:00:00Z', webRoot, env: { PUBLIC_URL: 'https://men.example' } });
  leader = await server.signUp({ displayName: 'Dan Keller' });
});
afterEach(() => server.close());

const LENT = {
  name: 'Lent',
  description: 'Forty days together.',
  startDate: '2027-02-10',
  endDate: '2027-03-27',
  policy: 'open',
  habits: [
    { name: 'Read', points: 10, weekdays: [1, 2, 3, 4, 5, 6], reading: 'Mark' },
    { name: 'Run', points: 5, perWeek: 3 },
  ],
};

const codeOf = async (fields = {}) => (await ok(leader.post('/groups', { ...LENT, ...fields }))).inviteCode;
const pageAt = (code: string): Promise<string> => ok(server.stranger.get(`/join/${code}`));

test('the page shows the invitation and gives a messenger its card, with no script', async () => {
  const page = await pageAt((await codeOf()).toLowerCase());
  expect(page).toContain('<meta property="og:title" content="You are invited to Lent">');
  expect(page).toContain('<meta property="og:description" content="40 days, from 10 February · Read · Run">');
  expect(page).toContain('<meta property="og:image" content="https://men.example/icon-512.png">');
  for (const words of ['Forty days together.', 'Mon to Sat · Reading Mark', '3 times a week', 'Sign up and join'])
    expect(page).toContain(`>${words}<`);
  expect(page).not.toContain('Dan');
});

test('a group that needs approval shows only its name', async () => {
  const page = await pageAt(await codeOf({ policy: 'approval' }));
  expect(page).toMatch(/>Lent<.*Sign up and ask to join/s);
  expect(page).not.toMatch(/Forty|February|2027|Run/);
});

test('a finished group says so, and offers no way in', async () => {
  const code = await codeOf();
  server.clock.set('2027-04-20T07:00:00Z');
  const page = await pageAt(code);
  expect(page).toContain('content="This challenge has finished"');
  expect(page).not.toContain('Sign up');
});

test('what a leader typed stays text', async () => {
  const typed = `"><img src=x>$'<body>`;
  const page = await pageAt(await codeOf({ name: typed, description: typed, habits: [{ name: typed, points: 1 }] }));
  expect(page).toContain('>&#34;&#62;&#60;img src=x&#62;$&#39;&#60;body&#62;</h1>');
  expect(page).not.toContain('<img');
  expect(page.match(/<body>/g)).toHaveLength(1);
});

test('wrong codes count against the limit of previews, after which the page is the plain app', async () => {
  const code = await codeOf();
  for (let guess = 0; guess < 100; guess += 1) expect(await pageAt('222222')).toContain('<div id="root">');
  expect(await pageAt(code)).not.toContain('Lent');
  expect((await server.stranger.get(`/invites/${code}`)).status).toBe(429);
});

test('a pasted list of readings is left off the invitation', async () => {
  const habits = [{ name: 'Read', points: 10, reading: 'Mark 1\nMark 2\n\nMark 3' }];
  expect(await pageAt(await codeOf({ habits }))).toContain('>Every day<');
});
