import { randomUUID } from 'node:crypto';
import { answer } from './support/dialogs';
import { expect, ok, test } from './support/group-feed';

test('a screen outlasts a reload, and Back and Forward follow where he has been', async ({ runners, atFeed }) => {
  const phone = await atFeed(runners.sam);
  const { page } = phone;
  await phone.button('Group info').tap();
  await expect(page).toHaveURL(new RegExp(`/app/groups/${runners.group.id}/info$`));
  await page.goBack();
  await expect(phone.button('Check in')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(phone.button('Suggest a habit')).toBeVisible();
  await page.goBack();
  await expect(phone.button('Check in')).toBeVisible();
  await phone.button('Back').tap();
  await expect(page).toHaveURL(/\/app\/groups$/);

  await phone.openTab('Habits');
  await phone.openTab('Profile');
  await page.goBack();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Habits');
});

test('Back closes a dialog first, and asks before it drops what he typed', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam);
  const { page } = phone;
  await phone.openTab('Groups');
  await phone.button('Add a group').tap();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/\/app\/groups$/);

  await phone.button('Add a group').tap();
  await answer(phone, 'Create');
  await phone.field('Group name').fill('Tuesday Men');
  await page.goBack();
  await answer(phone, 'Keep editing');
  await expect(page).toHaveURL(/\/app\/groups\/new$/);
  await page.goBack();
  await answer(phone, 'Discard');
  await expect(page).toHaveURL(/\/app\/groups$/);
  await page.goBack();
  await expect(phone.text('serve the coffee')).toBeVisible();
});

test('an address opened while signed out leads there after sign-in, and a wrong one says so', async ({
  runners,
  openPhone,
}) => {
  const { sam, group } = runners;
  const phone = await openPhone(undefined, { path: `/app/groups/${group.id}/info` });
  const signInTo = async (landmark, password = sam.password) => {
    await phone.field('Email').fill(sam.email);
    await phone.field('Password').fill(password);
    await phone.button('Sign in').tap();
    await expect(phone.button(landmark)).toBeVisible();
  };
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.page.reload();
  await signInTo('Suggest a habit');
  await phone.button('Back').tap();
  await expect(phone.button('Check in')).toBeVisible();
  await expect(phone.page).toHaveURL(new RegExp(`/app/groups/${group.id}$`));

  await phone.page.close();
  await ok(sam.put('/me/password', { currentPassword: sam.password, password: 'changed elsewhere' }));
  await phone.launch('/app/profile/support');
  await signInTo('Send', 'changed elsewhere');

  await phone.launch('/app/welcome');
  await expect(phone.page).toHaveURL(/\/app\/today$/);
  await phone.launch('/app/groups/..%2Fme/info');
  await phone.button('Open the app').tap();
  await expect(phone.page).toHaveURL(/\/app\/groups$/);
  for (const [path, words] of [
    ['/app/nowhere', 'Nothing at that address'],
    [`/app/habits/edit?habitId=${randomUUID()}`, 'This habit is gone'],
    [`/app/groups/${randomUUID()}/ranking`, 'You’re not in this group'],
  ]) {
    await phone.launch(path);
    await expect(phone.text(words)).toBeVisible();
  }
});
