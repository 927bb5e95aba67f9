import { createGroup } from '../server/test/support/groups';
import { codeIn, mailServer } from '../server/test/support/mail';
import { expect, ok, test as base } from './support/fixtures';
import { inspect } from './support/inspect';

const SITE = 'https://men.example.org';

const test = base.extend<{ smtp: Awaited<ReturnType<typeof mailServer>> }>({
  smtp: async ({ now: _unused }, provide) => {
    const smtp = await mailServer();
    await smtp.start();
    await provide(smtp);
    await smtp.stop();
  },
  serverEnv: ({ smtp }, provide) => provide({ SMTP_URL: smtp.url, PUBLIC_URL: SITE }),
});

/** The paths of an email's links: its place, then the page that stops the emails. */
const linksIn = ({ text }) => [...text.matchAll(/https:\/\/men\.example\.org(\S+)/g)].map(([, path]) => path);

test('with the app closed he gets his reminder and word of a comment, opens its thread, and stops the emails', async ({
  server,
  smtp,
  openPhone,
  travelTo,
}) => {
  const [sam, dan] = [await server.signUp(), await server.signUp({ displayName: 'Dan' })];
  const checkIn = await ok((await createGroup(dan, [sam])).checkIn(sam));
  const phone = await openPhone(sam);
  await phone.serveCoffee();
  await inspect(phone, 'email-offer', 'Remind me by email');
  await phone.tapTwice(phone.button('Remind me by email'));
  await expect(phone.field('Code')).toBeVisible();
  await expect.poll(() => phone.stored()).toContain('awaited-codes');
  expect(smtp.received).toHaveLength(1);

  // The phone closes the app while he reads his mail.
  await phone.launch();
  await phone.field('Code').fill(codeIn(smtp.received.pop().text));
  await phone.button('Confirm').tap();
  await expect(phone.text('Email is on')).toBeVisible();
  await expect(phone.text('Tomorrow too?')).toBeHidden();
  await phone.page.close();

  await ok(dan.post(`/checkins/${checkIn.id}/comments`, { text: 'Strong start, brother' }));
  await travelTo('2027-01-07T07:00:10Z');
  await server.runJobs();
  expect(smtp.received.map(({ subject }) => subject)).toEqual(['The pot is on', 'Word from your brothers']);

  const [thread, stop] = linksIn(smtp.received[1]);
  await phone.launch(thread);
  await expect(phone.page.getByRole('textbox', { name: /comment/i })).toBeVisible();
  await expect(phone.text('Strong start, brother').first()).toBeVisible();
  await phone.launch(stop);
  await phone.button('Stop the emails').tap();
  await expect(phone.text('The emails have stopped')).toBeVisible();
  await travelTo('2027-01-07T12:00:10Z');
  await server.runJobs();
  expect(smtp.received).toHaveLength(2);

  await phone.launch('/app/profile');
  await expect(phone.page.getByRole('switch', { name: 'Also by email' })).not.toBeChecked();
});

test('the switch in Profile asks for a code the first time only', async ({ server, smtp, openPhone }) => {
  const sam = await server.signUp();
  const phone = await openPhone(sam);
  await phone.openTab('Profile');
  const email = phone.page.getByRole('switch', { name: 'Also by email' });
  await email.tap();
  await phone.field('Code').fill('00000000');
  await phone.button('Confirm').tap();
  await inspect(phone, 'email-code', /^That code is wrong/);
  await expect(email).not.toBeChecked();
  await phone.field('Code').fill(codeIn(smtp.received[0].text));
  await phone.button('Confirm').tap();
  await expect(email).toBeChecked();

  await email.tap();
  await expect.poll(async () => (await ok(sam.get('/me/settings'))).emailOn).toBe(false);
  await email.tap();
  await expect(email).toBeChecked();
  expect(smtp.received).toHaveLength(1);
});
