import { answer } from './support/dialogs';
import { expect, ok, type Phone } from './support/fixtures';
import { openFeed, openSheet } from './support/group-feed';
import { inspect } from './support/inspect';
import { test } from './support/lived-in';
import { ENTRY_FIELD, entry, searchBox } from './support/notebook';
import { swipeOpen } from './support/notebook-steps';

test.slow();

const skeleton = (phone: Phone) =>
  phone.page.getByRole('progressbar', { name: 'Loading', exact: true }).filter({ visible: true });

/** Opens a list whose answer is slow and then fails, checks it in both states, and has it try again. */
async function slowThenFailing(phone: Phone, name: string, path: RegExp, open: () => Promise<void>) {
  let fail: () => void;
  const failing = new Promise<void>((resolve) => (fail = resolve));
  const json = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
  await phone.page.route(path, (route) =>
    failing.then(() => route.fulfill({ status: 500, json, headers: { 'x-server-time': '1' } })),
  );
  await open();
  await inspect(phone, `${name}-loading`, skeleton(phone));
  fail();
  await inspect(phone, `${name}-error`, 'That didn’t load');
  await phone.page.unroute(path);
  await phone.button('Try again').last().tap();
  await expect(phone.text('That didn’t load')).toHaveCount(0);
  await expect(skeleton(phone)).toHaveCount(0);
}

test('Today after a lapse, a spilled cup and two weeks offline is accessible and fits', async ({ phone, travelTo }) => {
  await expect(phone.button('serve the coffee')).toBeVisible();
  await travelTo('2027-01-08T13:00:00Z');
  await inspect(phone, 'today-lapsed', 'Good to have you back.');
  await phone.holdExactly(phone.button('serve the coffee'), 300);
  await inspect(phone, 'today-spilled', 'Hold until the cup is full');
  await phone.serveCoffee();
  await inspect(phone, 'today-restarted', 'Reflection');
  await phone.goOffline();
  await travelTo('2027-01-30T21:30:00Z');
  await inspect(phone, 'today-offline', 'Connect to unlock');
  await phone.button('Check again').tap();
  await expect(phone.text('Still no connection.')).toBeVisible();
});

test.describe('with no verse for today', () => {
  test.use({ serverEnv: { STARTER_VERSES: 'off' } });

  test('Today is accessible and fits', async ({ server, openSmall }) => {
    await inspect(await openSmall(await server.signUp()), 'today-unwritten', "Today's word is coming soon");
  });
});

test('the notebook’s passing states are accessible and fit', async ({ phone }) => {
  await phone.openTab('Notebook');
  await swipeOpen(phone, 'Call Dad on Sunday.');
  await inspect(phone, 'notebook-swiped', 'Delete');
  await phone.button('Delete').tap();
  await inspect(phone, 'note-delete', /^“Call Dad on Sunday.”/);
  await answer(phone, 'Cancel');
  await searchBox(phone).fill('patien');
  await inspect(phone, 'notebook-search', '2 of 4 entries');
  await entry(phone, 'Call Dad on Sunday.').tap();
  await inspect(phone, 'note-edit', 'Entry');
  await phone.field(ENTRY_FIELD).fill('Slow down and listen. '.repeat(14));
  await phone.button('Save').tap();
  await inspect(phone, 'note-too-long', phone.page.getByRole('alert'));
  await expect(phone.page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await phone.button('Back').tap();
  await searchBox(phone).fill('');
  await phone.goOffline();
  await inspect(phone, 'notebook-draft', /^Slow down/);
  await phone.openTab('Profile');
  await inspect(phone, 'notifications-off', 'Notifications are off');
  await phone.button('Sign out').tap();
  await inspect(phone, 'sign-out-unsent', 'Sign out anyway');
});

test('a notebook that is slow or cannot be read is accessible and fits', async ({ life, openSmall }) => {
  const phone = await openSmall();
  await phone.page.route(/\/sync\/changes/, () => undefined);
  await phone.signIn(life.me);
  await inspect(phone, 'today-loading', /^Good morning/);
  await expect(phone.page.getByTestId('streak-flame')).toHaveCount(0);
  await phone.openTab('Notebook');
  await inspect(phone, 'notebook-loading', skeleton(phone));

  await phone.launch('/app/notebook');
  await expect(phone.text('4 entries')).toBeVisible();
  await phone.context.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (/notes?:chunk:/.test(String(key))) throw new DOMException('The disk failed.', 'UnknownError');
      return get.call(this, key);
    };
  });
  await phone.launch();
  await phone.openTab('Notebook');
  await inspect(phone, 'notebook-unreadable', 'This phone’s storage could not be read.');
});

test('lists that are slow and then fail are accessible, fit and try again', async ({ life, openSmall }) => {
  const phone = await openSmall();
  await slowThenFailing(phone, 'groups', /\/groups$/, async () => {
    await phone.signIn(life.me);
    await phone.openTab('Groups');
  });
  await slowThenFailing(phone, 'feed', /\/snapshot(\?|$)/, () => openFeed(phone));
  await slowThenFailing(phone, 'thread', /\/comments(\?|$)/, () => phone.button('2 comments').tap());
  await phone.button('Back').tap();
  await phone.button('Back').tap();
  await phone.openTab('Profile');
  await slowThenFailing(phone, 'support', /\/support(\?|$)/, () => phone.button('Support').tap());
});

test('a swiped group, a waiting request and the camera are accessible and fit', async ({ life, phone }) => {
  const habits = [{ name: 'Pray', points: 10 }];
  const fields = { name: 'Friday Breakfast at the Old Mill', startDate: '2027-01-06', policy: 'approval', habits };
  const { inviteCode } = await ok(life.friend.post('/groups', fields));
  await phone.openTab('Groups');
  await phone.swipe(phone.button(/^Dawn Runners/), { x: -150 });
  await inspect(phone, 'groups-swiped', 'Delete');
  await phone.button('Add a group').tap();
  await answer(phone, 'Join by code');
  await phone.field('Invite code').fill(inviteCode);
  await phone.button('Join').tap();
  await inspect(phone, 'groups-pending', 'Waiting for approval');
  await expect(phone.button('Delete')).toHaveCount(0);

  await openFeed(phone);
  await openSheet(phone);
  await phone.context.grantPermissions([]);
  await phone.button('Camera').tap();
  await inspect(phone, 'camera-denied', 'The camera is off for this app');
  await phone.context.grantPermissions(['camera']);
  await phone.button('Camera').tap();
  await inspect(phone, 'camera', phone.page.getByRole('dialog', { name: 'Camera' }));
});
