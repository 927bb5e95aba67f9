import { answer } from './support/dialogs';
import { expect, ok, type Phone } from './support/fixtures';
import { addPhoto, openFeed, openSheet, submit } from './support/group-feed';
import { inspect } from './support/inspect';
import { LONG_HABIT, test } from './support/lived-in';
import { ENTRY_FIELD, searchBox } from './support/notebook';

test.slow();

/** Opens a screen by its button, checks it, and comes back. */
async function visit(phone: Phone, button: string | RegExp, name: string, landmark: string | RegExp = button) {
  await phone.button(button).last().tap();
  await inspect(phone, name, landmark);
  await phone.button('Back').tap();
}

test('the way in, and a new account’s empty screens, are accessible and fit', async ({ openSmall }) => {
  const phone = await openSmall();
  await inspect(phone, 'welcome', 'Forgot password');
  await phone.button('Forgot password').tap();
  await inspect(phone, 'forgot', 'Send code');
  await visit(phone, 'I already have a code', 'reset', 'Set password');
  await phone.button('Back').tap();
  await phone.signUp({ displayName: 'Sam Carter', email: 'sam@example', password: 'short' });
  await inspect(phone, 'sign-up-errors', /at least 8/i);
  await phone.signUp({ displayName: 'Sam Carter', email: 'sam@example.com', password: 'iron sharpens iron' });
  await inspect(phone, 'today-first', 'serve the coffee');
  await phone.serveCoffee();
  await inspect(phone, 'today-served', 'Reflection');
  await expect(phone.button('Write in notebook')).toBeInViewport({ ratio: 1 });
  await phone.openTab('Notebook');
  await inspect(phone, 'notebook-empty', 'Write what God told you today');
  await phone.openTab('Habits');
  await inspect(phone, 'habits-empty', 'Start with one small habit');
  await phone.openTab('Groups');
  await inspect(phone, 'groups-empty', 'No groups yet');
  await phone.button('Add a group').tap();
  await inspect(phone, 'groups-add', 'Cancel');
  await answer(phone, 'Join by code');
  await inspect(phone, 'join', 'Join');
  await phone.button('Back').tap();
  await phone.button('Add a group').tap();
  await answer(phone, 'Create');
  await phone.field('Habit 1').fill('Run');
  await phone.field('Group name').fill('Dawn Runners');
  await inspect(phone, 'create-group', 'Create group');
  await phone.button('Create group').tap();
  await inspect(phone, 'feed-new', 'Check in');
});

test('the verse, notebook and habit screens are accessible and fit', async ({ phone }) => {
  await inspect(phone, 'today-locked', 'serve the coffee');
  await phone.page.getByTestId('coffee-card').press('Enter');
  await inspect(phone, 'today-milestone', '7 days in a row');
  await visit(phone, 'Read the whole chapter', 'chapter', /World English Bible/);
  await phone.button('Write in notebook').tap();
  await phone.field(ENTRY_FIELD).fill('Listen first tonight, and leave the phone in the car.');
  await inspect(phone, 'note-editor', 'Save');
  await phone.button('Save').tap();
  await phone.page.getByTestId('streak-flame').tap();
  await inspect(phone, 'history', 'Best streak');
  await visit(phone, /5 January.*, read$/, 'reading-day', 'Call Dad on Sunday.');
  await phone.button('Back').tap();

  await phone.openTab('Notebook');
  await inspect(phone, 'notebook', '5 entries');
  await phone.button('Notebook options').tap();
  await phone.button('Manage tags').tap();
  await inspect(phone, 'tags', 'Rename, merge or remove');
  await visit(phone, /^fatherhood/, 'tag-editor', /^Remove/);
  await phone.button('Back').tap();
  await searchBox(phone).fill('zebra');
  await inspect(phone, 'notebook-no-match', 'No entries match');

  await phone.openTab('Habits');
  await inspect(phone, 'habits', LONG_HABIT);
  await phone.text(LONG_HABIT).tap();
  await inspect(phone, 'habit', 'Delete habit');
  await visit(phone, 'Edit habit', 'habit-form', 'Save habit');
});

test('the feed and check-in screens are accessible and fit', async ({ phone, life, openSmall }) => {
  await phone.openTab('Groups');
  await inspect(phone, 'groups', 'Finished challenges');
  await visit(phone, /^Advent/, 'feed-finished', 'Challenge finished');
  await openFeed(phone);
  await inspect(phone, 'feed', /^Cold one/);
  await phone.button('2 comments').tap();
  await inspect(phone, 'thread', /^Well run/);
  await phone.button('View full screen').tap();
  await phone.page.getByRole('dialog').waitFor();
  await inspect(phone, 'photo', /^Well run/);
  await phone.button('Close photo').tap();
  await phone.button('Check-in options').tap();
  await inspect(phone, 'check-in-menu', 'Report check-in');
  await answer(phone, 'Report check-in');
  await inspect(phone, 'report', 'Send report');
  await phone.button('Back').tap();
  await phone.button('Back').tap();
  await openSheet(phone, 'Run', LONG_HABIT);
  await addPhoto(phone);
  await inspect(phone, 'sheet', 'What did you do?');
  await phone.goOffline();
  await submit(phone);
  await inspect(phone, 'feed-offline', 'Retry');

  const { sam, group } = life.runners;
  const removed = await openSmall(sam);
  await openFeed(removed);
  await removed.goOffline();
  await openSheet(removed, 'Run');
  await submit(removed);
  await ok(life.me.delete(`/groups/${group.id}/members/${sam.id}`));
  await removed.goOnline();
  await inspect(removed, 'lost-group', /^Not posted to/);
});

test('the screens that run a group are accessible and fit', async ({ phone }) => {
  await openFeed(phone);
  await phone.button('Group settings').tap();
  await inspect(phone, 'group-settings', /^Christopher/);
  await visit(phone, /^Dates/, 'group-dates', 'Save');
  await visit(phone, /^Read a chapter/, 'group-habit', 'Retire habit');
  await phone.button('Back').tap();
  await phone.button('Group info').tap();
  await inspect(phone, 'group-info', 'Members · 5');
  await visit(phone, 'Ranking', 'ranking', 'Joel Tan');
  await phone.button('Leave').tap();
  await inspect(phone, 'leave-dialog', 'Leave group');
  await answer(phone, 'Leave group', 'Choose an admin');
  await inspect(phone, 'hand-over', 'Joel Tan');
});

test('a member’s suggestion and the Profile’s screens are accessible and fit', async ({ life, openSmall }) => {
  await ok(life.friend.put(`/blocks/${life.me.id}`));
  const phone = await openSmall(life.friend);
  await phone.openTab('Profile');
  await inspect(phone, 'profile', 'Longest streak');
  await visit(phone, 'Change name', 'change-name', 'Save');
  await visit(phone, 'Change email', 'change-email', 'Save');
  await visit(phone, 'Change password', 'change-password', 'Save');
  await visit(phone, 'Blocked members', 'blocked', 'Unblock');
  await visit(phone, 'Support', 'support', 'A tea option, for Lent.');
  await visit(phone, 'Delete account', 'delete-account', 'Delete my account');
  await openFeed(phone);
  await phone.button('Group info').tap();
  await visit(phone, 'Suggest a habit', 'suggest', 'Suggest');
});
