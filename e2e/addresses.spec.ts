import { answer } from './support/dialogs';
import { expect, test } from './support/group-feed';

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

test('a member’s address leads a stranger to Welcome, and a wrong one to the nearest screen', async ({
  runners,
  openPhone,
}) => {
  const phone = await openPhone(undefined, { path: `/app/groups/${runners.group.id}` });
  await expect(phone.page).toHaveURL(/\/app\/welcome$/);
  await phone.signIn(runners.sam);
  for (const [path, nearest] of [
    ['/app/welcome', /\/app\/today$/],
    ['/app/nowhere', /\/app\/today$/],
    ['/app/today/history/2027-02-30', /\/app\/today\/history$/],
    ['/app/groups/..%2Fme/info', /\/app\/groups$/],
  ] as const) {
    await phone.launch(path);
    await expect(phone.page).toHaveURL(nearest);
  }
});
