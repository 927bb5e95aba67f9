import AxeBuilder from '@axe-core/playwright';
import { createGroup } from '../server/test/support/groups';
import { codeIn, mailServer } from '../server/test/support/mail';
import { expect, ok, test as base } from './support/fixtures';

const test = base.extend<{ smtp: Awaited<ReturnType<typeof mailServer>> }>({
  smtp: async ({ now: _ }, provide) => {
    const smtp = await mailServer();
    await smtp.start();
    await provide(smtp);
    await smtp.stop();
  },
  serverEnv: ({ smtp }, provide) =>
    provide({ SMTP_URL: smtp.url, MINIMUM_AGE: '18', OPERATOR_CONTACT: 'Grace Church, office@example.org' }),
});

test('his token ends while he types: he is told why, and his words come back', async ({ server, openPhone }) => {
  const sam = await server.signUp();
  const phone = await openPhone(sam);
  await phone.openTab('Notebook');
  await phone.button('Write').tap();
  await phone.field('What did God tell you?').fill('Forgive him before he');
  await ok(sam.put('/me/password', { currentPassword: sam.password, password: 'changed elsewhere' }));

  await expect(phone.text(/password is changed or reset/)).toBeVisible();
  await expect(phone.text(/Your unsent writing is kept/)).toBeVisible();
  await phone.signIn({ email: sam.email, password: 'changed elsewhere' });
  await phone.launch('/app/notebook');
  await expect(phone.text(/Forgive him before he/)).toBeVisible();
});

test('an account deleted on the page is wiped from a phone that opens later', async ({ server, openPhone }) => {
  const sam = await server.signUp();
  await ok(sam.post('/notes', { text: 'Secret entry' }));
  await ok(sam.post('/habits', { name: 'Secret habit', weekdays: [1] }));
  await createGroup(sam, [], { name: 'Secret group' });
  const other = await openPhone(sam);
  await expect.poll(async () => new Set((await other.stored()).match(/Secret \w+/g)).size).toBe(3);
  await other.page.close();

  const phone = await openPhone(undefined, { path: '/privacy' });
  for (const name of ['Terms', 'Child safety', 'Privacy', 'Delete account']) {
    await phone.page.getByRole('navigation').getByRole('link', { name }).tap();
    await expect(phone.page.getByRole('heading', { level: 1 })).toContainText(name.split(' ')[0]);
    expect((await new AxeBuilder({ page: phone.page }).analyze()).violations).toEqual([]);
  }
  await phone.field('Email').fill(sam.email);
  await phone.field('Password').fill(sam.password);
  await phone.button('Delete my account').tap();
  await expect(phone.text('Your account is deleted')).toBeVisible();

  await other.launch();
  await expect(other.text('Your account is deleted.')).toBeVisible();
  await expect.poll(() => other.stored()).not.toMatch(new RegExp(`Secret|${sam.id}|${sam.email}`));
});

test('a mistyped new email changes nothing, and the right one takes its code', async ({ server, smtp, openPhone }) => {
  const sam = await server.signUp({ displayName: 'Sam Carter', email: 'sam@example.com' });
  const phone = await openPhone(sam);
  await phone.openTab('Profile');
  await phone.page.getByRole('link', { name: /Contact Grace Church/ }).scrollIntoViewIfNeeded();
  await phone.button('Change email').tap();
  await phone.field('New email').fill('smauel@example.com');
  await phone.field('Password').fill(sam.password);
  await phone.button('Save').tap();
  await expect(phone.text(/A code was sent to smauel@example.com/)).toBeVisible();
  expect((await ok(sam.get('/me'))).email).toBe(sam.email);

  await phone.button('Use another address').tap();
  await phone.field('New email').fill('samuel@example.com');
  await phone.button('Save').tap();
  await expect(phone.button('Resend code')).toBeDisabled();
  await expect.poll(() => phone.stored()).toContain('samuel@example.com');
  expect(await phone.stored()).not.toContain(sam.password);
  await phone.page.reload();
  await phone.field('Code').fill(codeIn(smtp.received[1].text));
  await phone.button('Confirm').tap();
  await expect(phone.text('samuel@example.com')).toBeVisible();
  await expect.poll(() => smtp.received[2]?.to).toEqual([sam.email]);
});

test('a reset code can be sent again after its wait, and is still awaited after a reload', async ({
  server,
  smtp,
  openPhone,
  travelTo,
}) => {
  const sam = await server.signUp();
  const phone = await openPhone();
  await phone.field('Email').fill(sam.email);
  await phone.button('Forgot password').tap();
  await phone.button('Send code').tap();
  await expect(phone.text(/You can ask again in \d+ seconds/)).toBeVisible();
  await travelTo('2027-01-06T07:05:00Z');
  await phone.button('Resend code').tap();
  await expect.poll(() => smtp.received).toHaveLength(2);
  await expect(phone.button('Resend code')).toBeDisabled();

  await phone.page.reload();
  await phone.field('Code').fill(codeIn(smtp.received[1].text));
  await phone.field('New password').fill('a new beginning');
  await phone.button('Set password').tap();
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await phone.page.goBack();
  await expect(phone.page).toHaveURL(/\/app\/today$/);
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('sign-up states the age, refuses a label as a name, and takes a zone that is an offset', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(undefined, { timezone: 'GMT+05:30', viewport: { width: 320, height: 640 } });
  const sam = { displayName: 'Sam', email: 'sam@example.com', password: 'iron sharpens iron' };
  await phone.signUp({ ...sam, displayName: 'You' });
  await expect(phone.page.getByRole('alert')).toContainText('Choose another name');
  await expect(phone.text(/you are 18 or older/)).toBeVisible();
  await phone.signUp(sam);
  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect((await ok(server.stranger.post('/auth/login', sam))).user.timezone).toContain('+05:30');
});
