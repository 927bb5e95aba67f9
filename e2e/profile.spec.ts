import { readFile } from 'node:fs/promises';
import { runCommand } from '../server/test/support/command';
import { expect, ok, test as base, type Member, type Phone } from './support/fixtures';
import { photoFile } from './support/photo';

/** `phone` is Sam's, open on his Profile. */
const test = base.extend<{ sam: Member; phone: Phone }>({
  sam: async ({ server }, provide) => provide(await server.signUp({ displayName: 'Sam Carter' })),
  phone: async ({ openPhone, sam }, provide) => {
    const phone = await openPhone(sam);
    await phone.openTab('Profile');
    await provide(phone);
  },
});

test('acceptance 12: a problem report of 20 characters is listed as open', async ({ server, sam, phone }) => {
  await phone.button('Support').tap();
  await phone.field('Message').fill('Too short');
  await phone.button('Send').tap();
  await expect(phone.page.getByRole('alert')).toContainText('at least 10 characters');

  await phone.field('Message').fill('The pour is too slow');
  await expect(phone.text('20/1000')).toBeVisible();
  await phone.button('Send').tap();
  await expect(phone.text('open')).toBeVisible();
  await expect(phone.field('Message')).toHaveValue('');
  await expect(phone.text('The pour is too slow')).toBeVisible();
  const { items } = await ok(sam.get('/support'));
  expect(items).toMatchObject([{ type: 'problem', text: 'The pour is too slow', status: 'open', appVersion: '1.2.0' }]);

  await runCommand(server.env, 'tickets', 'answer', items[0].id, 'Good coffee takes a second.');
  await phone.button('Back').tap();
  await phone.button('Support').tap();
  await expect(phone.text('answered')).toBeVisible();
  await expect(phone.text('Good coffee takes a second.')).toBeVisible();
});

test('a support message survives a lost answer and a relaunch, and sending it again opens one ticket', async ({
  sam,
  phone,
}) => {
  await phone.button('Support').tap();
  await expect(phone.text(/What you send is listed here/)).toBeVisible();
  await phone.page.getByRole('radio', { name: 'Suggestion' }).tap();
  await phone.field('Message').fill('Add a tea option');
  await phone.page.route('**/support', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.button('Send').tap();
  await expect(phone.page.getByRole('alert')).toContainText('out of reach');

  await phone.launch('/app/profile');
  await phone.text('Draft, not yet sent').tap();
  await phone.button('Send').tap();
  await expect(phone.field('Message')).toHaveValue('');
  expect((await ok(sam.get('/support'))).items).toMatchObject([{ type: 'suggestion', text: 'Add a tea option' }]);
  await phone.button('Back').tap();
  await expect(phone.button('Support')).toBeVisible();
});

test('he changes his name, photo, email and password', async ({ server, sam, phone }) => {
  await phone.button('Change name').tap();
  await phone.field('Display name').fill('Samuel Carter');
  await phone.button('Save').tap();
  await expect(phone.page.getByRole('heading', { name: 'Samuel Carter' })).toBeVisible();

  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Add photo').tap();
  await (await chooser).setFiles(await photoFile());
  const shown = phone.button('Change photo').locator('img');
  await expect.poll(() => shown.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await phone.button('Change photo').tap();
  await phone.button('Remove photo').tap();
  await expect(phone.button('Add photo')).toBeVisible();
  expect((await ok(sam.get('/me'))).photoKey).toBeNull();

  await phone.button('Change email').tap();
  await phone.field('New email').fill('samuel@example.com');
  await phone.field('Password').fill(sam.password);
  await phone.button('Save').tap();
  await expect(phone.text('samuel@example.com')).toBeVisible();

  await phone.button('Change password').tap();
  await phone.field('Current password').fill('not his password');
  await phone.field('New password').fill('a new beginning');
  await phone.button('Save').tap();
  await expect(phone.field('Current password')).toHaveAttribute('aria-invalid', 'true');
  await phone.field('Current password').fill(sam.password);
  await phone.button('Save').tap();
  await expect(phone.text('Password changed')).toBeVisible();
  await ok(server.stranger.post('/auth/login', { email: 'samuel@example.com', password: 'a new beginning' }));
});

test('reminder settings changed offline last across a relaunch and reach the server', async ({ sam, phone }) => {
  const time = () => phone.page.getByLabel('Verse reminder time');
  const nudges = () => phone.page.getByRole('switch', { name: 'Nudges' });
  await expect(phone.text('Notifications are off')).toBeVisible();
  await expect(time()).toHaveValue('07:00');
  await phone.goOffline();
  await time().fill('06:45');
  await nudges().press('Space');
  await expect(nudges()).not.toBeChecked();

  await phone.launch();
  await phone.openTab('Profile');
  await expect(time()).toHaveValue('06:45');
  await phone.goOnline();
  await expect
    .poll(() => ok(sam.get('/me/settings')))
    .toMatchObject({ verseReminderTime: '06:45', nudgesOn: false, socialOn: true });
});

test('Download my data saves his account as JSON', async ({ sam, phone }) => {
  await ok(sam.post('/notes', { text: 'Oração pela manhã' }));
  const started = phone.page.waitForEvent('download');
  await phone.button('Download my data').tap();
  const download = await started;

  expect(download.suggestedFilename()).toBe('mens-social-2027-01-06.json');
  const saved = JSON.stringify(JSON.parse(await readFile(await download.path(), 'utf8')));
  expect(saved).toContain('Oração pela manhã');
  expect(saved).toContain(sam.email);
});

test('deleting the account takes his password, and erases it from server and phone', async ({ server, sam, phone }) => {
  await phone.button('Delete account').tap();
  await expect(phone.text(/Your comments stay/)).toBeVisible();
  await phone.field('Password').fill('not his password');
  await phone.button('Delete my account').tap();
  await expect(phone.field('Password')).toHaveAttribute('aria-invalid', 'true');
  await ok(sam.get('/me'));

  await phone.page.getByRole('checkbox', { name: 'Erase my comments too' }).tap();
  await phone.field('Password').fill(sam.password);
  const request = phone.page.waitForRequest((sent) => sent.method() === 'DELETE');
  await phone.button('Delete my account').tap();
  expect((await request).postDataJSON().eraseComments).toBe(true);
  await expect(phone.text('Your account is deleted.')).toBeVisible();
  await expect(phone.button('Sign in')).toBeVisible();

  expect((await server.stranger.post('/auth/login', { email: sam.email, password: sam.password })).status).toBe(401);
  expect(JSON.stringify(await phone.context.storageState({ indexedDB: true }))).not.toContain(sam.id);
});

for (const arrived of [true, false]) {
  test(`a deletion with no answer ${arrived ? 'wipes the phone if it arrived' : 'wipes nothing if it never arrived'}`, async ({
    sam,
    phone,
  }) => {
    const onPhone = async () => JSON.stringify(await phone.context.storageState({ indexedDB: true }));
    await phone.button('Delete account').tap();
    await phone.field('Password').fill(sam.password);
    await phone.goOffline();
    await phone.button('Delete my account').tap();
    await expect(phone.text(/out of reach/)).toBeVisible();
    await phone.launch();

    if (arrived) await ok(sam.delete('/me', { password: sam.password }));
    else {
      await phone.goOnline();
      await ok(sam.patch('/me', { displayName: 'Samuel' }));
      await expect(phone.text(/Samuel/)).toBeVisible();
      await ok(sam.put('/me/password', { currentPassword: sam.password, password: 'a new beginning' }));
    }
    await phone.goOnline();
    await expect(phone.button('Sign in')).toBeVisible();
    await expect.poll(async () => (await onPhone()).includes(sam.id)).toBe(!arrived);
  });
}
