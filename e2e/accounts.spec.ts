import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { expect, ok, test, type Phone } from './support/fixtures';

const SAM = { displayName: 'Sam Carter', email: 'sam@example.com', password: 'iron sharpens iron' };

const todayTab = (phone: Phone) => phone.page.getByRole('tab', { name: 'Today' });

async function writeNote(phone: Phone, text: string) {
  await phone.openTab('Notebook');
  await phone.button('Write').tap();
  await phone.field('What did God tell you?').fill(text);
  await phone.button('Save').tap();
  await expect(phone.button('Write')).toBeVisible();
}

test('sign-up explains each mistake, leads to Today, and lasts across a relaunch', async ({ server, openPhone }) => {
  await server.signUp({ email: 'taken@example.com' });
  const phone = await openPhone(undefined, { timezone: 'Europe/Berlin' });

  await phone.signUp({ displayName: ' ', email: 'sam', password: 'short' });
  await expect(phone.page.getByRole('alert')).toHaveText([
    'Display name cannot be empty.',
    /Enter your email address/,
    /at least 8 characters/,
  ]);

  await phone.signUp({ ...SAM, email: 'Taken@example.com' });
  await expect(phone.page.getByRole('alert')).toHaveText(['That email already has an account.']);

  await phone.field('Email').fill(' Sam@Example.com ');
  await phone.field('Password').press('Enter');
  await expect(todayTab(phone)).toHaveAttribute('aria-selected', 'true');
  const { user } = await ok(server.stranger.post('/auth/login', SAM));
  expect(user).toMatchObject({ displayName: 'Sam Carter', timezone: 'Europe/Berlin' });

  await phone.launch();
  await expect(todayTab(phone)).toBeVisible();
});

test('a refused, unreachable or slow sign-in says so and keeps the input', async ({ server, openPhone }) => {
  await server.signUp(SAM);
  const phone = await openPhone();
  const alert = phone.page.getByRole('alert');
  await phone.field('Email').fill(SAM.email);
  await phone.field('Password').fill('not his password');
  await phone.button('Sign in').tap();
  await expect(alert).toHaveText('That email and password do not match.');

  await phone.field('Password').fill(SAM.password);
  await server.stop();
  await phone.button('Sign in').tap();
  await expect(alert).toContainText('out of reach');
  await server.start();

  await phone.page.route('**/auth/login', () => undefined, { times: 1 });
  await phone.button('Sign in').tap();
  await expect(alert).toContainText('taking too long', { timeout: 30_000 });
  await expect(phone.field('Email')).toHaveValue(SAM.email);
  await expect(phone.field('Password')).toHaveValue(SAM.password);

  await phone.button('Sign in').tap();
  await expect(todayTab(phone)).toBeVisible();
});

test('a forgotten password is reset by the mailed code, and any address gets the same words', async ({
  server,
  openPhone,
}) => {
  const sam = await server.signUp(SAM);
  const phone = await openPhone();
  const notice = phone.text(/This server does not send email/);
  await phone.field('Email').fill('nobody@example.com');
  await phone.button('Forgot password').tap();
  await phone.button('Send code').tap();
  const toStranger = await notice.textContent();

  await phone.button('Back').tap();
  await phone.field('Email').fill(SAM.email);
  await phone.button('Send code').tap();
  await expect(notice).toHaveText(toStranger);
  await server.runJobs();
  const folder = join(server.dataDir, 'mail');
  const [file, ...others] = await readdir(folder);
  expect(others).toEqual([]);
  const [code] = /\d{8}/.exec((await simpleParser(await readFile(join(folder, file)))).text);

  await phone.field('Code').fill('00000000');
  await phone.field('New password').fill('a new beginning');
  await phone.button('Set password').tap();
  await expect(phone.page.getByRole('alert')).toContainText('That code is wrong');
  await phone.field('Code').fill(code);
  await phone.button('Set password').tap();

  await expect(todayTab(phone)).toBeVisible();
  expect((await sam.get('/me')).status).toBe(401);
  await ok(server.stranger.post('/auth/login', { email: SAM.email, password: 'a new beginning' }));
});

test('Privacy and Terms opens without an account', async ({ openPhone }) => {
  const phone = await openPhone();
  const opened = phone.context.waitForEvent('page');
  await phone.page.getByRole('link', { name: 'Privacy and Terms' }).tap();
  await expect((await opened).getByRole('heading', { level: 1 })).toContainText('Privacy');
});

test('the next account sees and sends nothing of the last one’s', async ({ server, openPhone }) => {
  const sam = await server.signUp(SAM);
  const dan = await server.signUp({ displayName: 'Dan King' });
  const habits = [{ name: 'Run', points: 10 }];
  const plan = { name: 'Dawn Runners', description: '', startDate: '2027-01-01', policy: 'open', habits };
  const group = await ok(sam.post('/groups', plan));
  // Dan is in the group too, so the server would accept Sam's check-in from him.
  await ok(dan.post('/groups/join', { code: group.inviteCode }));
  await ok(sam.post('/support', { type: 'problem', text: 'Secret in a ticket' }));

  const phone = await openPhone(sam);
  const { page } = phone;
  await writeNote(phone, 'Secret that was synced');
  await expect.poll(async () => (await ok(sam.get('/notes'))).items).toHaveLength(1);
  await phone.openTab('Groups');
  await phone.text('Dawn Runners').tap();
  await expect(phone.button('Check in')).toBeVisible();

  let writesFail = true;
  await page.route('**', (route) =>
    writesFail && route.request().method() !== 'GET' ? route.abort() : route.fallback(),
  );
  await phone.button('Check in').tap();
  await page.getByRole('checkbox', { name: /Run/ }).tap();
  await phone.field('Note (optional)').fill('Secret in a check-in');
  await phone.button(/10 points/).tap();
  await expect(phone.field('Note (optional)')).toBeHidden();
  await phone.button('Back').tap();
  await writeNote(phone, 'Secret that is waiting');
  await expect(phone.text('Secret that was synced')).toBeVisible();

  const inFlight = new Promise<() => Promise<void>>((resolve) => {
    const hold = async (route) => {
      if (!writesFail) return route.fallback();
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    };
    void page.route('**/support*', hold);
  });
  await phone.openTab('Profile');
  await phone.button('Support').tap();
  const answerLate = await inFlight;
  await phone.button('Back').tap();

  await phone.button('Sign out').tap();
  await expect(page.getByRole('dialog')).toContainText('2 unsent changes');
  await phone.button('Sign out anyway').tap();
  await expect(phone.button('Sign in')).toBeVisible();
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.postData() ?? ''));
  writesFail = false;
  await phone.signIn(dan);
  await answerLate();

  await writeNote(phone, 'Dan’s own');
  await expect.poll(async () => (await ok(dan.get('/notes'))).items.map((note) => note.text)).toEqual(['Dan’s own']);
  await phone.openTab('Groups');
  await phone.text('Dawn Runners').tap();
  await expect(phone.button('Check in')).toBeVisible();
  await phone.button('Back').tap();
  await phone.openTab('Profile');
  await phone.button('Support').tap();
  await expect(phone.text(/What you send is listed here/)).toBeVisible();

  await expect(page.getByText(/Secret|sam@example/)).toHaveCount(0);
  expect(sent.join()).not.toContain('Secret');
  expect((await ok(dan.get(`/groups/${group.id}/checkins`))).items).toEqual([]);
  await expect.poll(() => phone.stored()).toContain('Dan’s own');
  expect(await phone.stored()).not.toMatch(/Secret|sam@example/);
});
