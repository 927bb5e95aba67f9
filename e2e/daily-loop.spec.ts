import { answer } from './support/dialogs';
import { expect, test, type Phone } from './support/fixtures';
import { addPhoto, card, expectPhoto, openFeed, openSheet, submit } from './support/group-feed';
import { photoFile } from './support/photo';

const password = 'iron sharpens iron';
const sam = { displayName: 'Sam Carter', email: 'sam@example.com', password };
const dan = { displayName: 'Dan Keller', email: 'dan@example.com', password };
const NOTE = 'Ask Dan what he sees in me.';

const flame = (phone: Phone) => phone.page.getByTestId('streak-flame');

async function addGroup(phone: Phone, way: string) {
  await phone.openTab('Groups');
  await phone.button('Add a group').tap();
  await answer(phone, way);
}

test('a new man reads, writes and checks in, a friend sees it, and a restart loses nothing', async ({
  server,
  openPhone,
}) => {
  const his = await openPhone();
  await his.signUp(sam);
  await his.serveCoffee();
  await expect(his.text(/^Iron sharpens iron/)).toBeVisible();
  await expect(flame(his)).toHaveAccessibleName('Reading streak: 1 day');

  await his.button('Write in notebook').tap();
  await his.field('What did God tell you?').fill(NOTE);
  await his.button('Save').tap();

  await addGroup(his, 'Create');
  await his.field('Group name').fill('Dawn Runners');
  await his.field('Habit 1').fill('Run');
  await his.button('Create group').tap();
  const code = await his.page.getByTestId('invite-code').innerText();

  const friends = await openPhone();
  await friends.signUp(dan);
  await addGroup(friends, 'Join by code');
  await friends.field('Invite code').fill(code);
  await friends.button('Join').tap();
  await expect(friends.button('Check in')).toBeVisible();

  await openSheet(his, 'Run');
  await addPhoto(his, await photoFile());
  await submit(his);
  await expect(card(friends, 'Sam Carter’s')).toContainText('+10');
  await expectPhoto(card(friends, 'Sam Carter’s'));

  await server.restart();
  // A phone that has nothing cached shows only what the server kept.
  const fresh = await openPhone();
  await fresh.signIn(sam);
  await expect(flame(fresh)).toHaveAccessibleName('Reading streak: 1 day');
  await fresh.openTab('Notebook');
  await expect(fresh.page.getByTestId('entry')).toContainText(new RegExp(`${NOTE}.*Proverbs 27:17`));
  await openFeed(fresh);
  await expectPhoto(card(fresh));
});

test('a signed-in launch shows Today with no answer from the server, and asks it at most three things', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.signUp());
  await expect(phone.page.getByTestId('coffee-card')).toContainText('Proverbs 27:17');
  await phone.openTab('Notebook');
  await expect(phone.text('Write what God told you today')).toBeVisible();

  const asked: string[] = [];
  await phone.context.route(/\/(sync|groups|me|verse|notes|habits|notifications)\b/, (route) => {
    asked.push(new URL(route.request().url()).pathname);
  });
  await phone.launch();
  await expect(phone.page.getByTestId('coffee-card')).toContainText('Proverbs 27:17');
  // The socket is the third.
  await expect.poll(() => asked.sort()).toEqual(['/groups', '/sync/changes']);
});

test('a second tab takes over, so two never write to one storage', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp());
  const second = await phone.context.newPage();
  await second.goto(server.url);
  await expect(second.getByTestId('coffee-card')).toBeVisible();
  await expect(phone.text(/open in another tab/)).toBeVisible();
});
