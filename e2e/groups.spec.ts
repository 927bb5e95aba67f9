import { answer } from './support/dialogs';
import type { Phone } from './support/fixtures';
import { expect, ok, openSheet, Runners, submit, test } from './support/group-feed';
import { inspect } from './support/inspect';

const row = (phone: Phone) => phone.button(/^Dawn Runners/);
const shownCode = (phone: Phone) => phone.page.getByTestId('invite-code').filter({ visible: true });

async function addGroup(phone: Phone, way: 'Create' | 'Join by code') {
  await phone.openTab('Groups');
  await phone.button('Add a group').tap();
  await answer(phone, way);
}

async function swipeOpen(phone: Phone) {
  await phone.swipe(row(phone), { x: -180 });
  // Chromium sends no click for a tap that comes straight after a flick.
  await phone.page.waitForTimeout(500);
}

async function enterCode(phone: Phone, code: string) {
  await phone.field('Invite code').fill(code);
  await phone.button('Join').tap();
}

test('acceptance 6: an approval group shows its code, and an approved request opens the feed', async ({
  server,
  openPhone,
}) => {
  const dan = await openPhone(await server.signUp({ displayName: 'Dan Keller' }));
  await addGroup(dan, 'Create');
  await dan.field('Group name').fill('Dawn Runners');
  await dan.field('Habit 1').fill('Run');
  await dan.button('Add habit').tap();
  await dan.field('Habit 2').fill('Read');
  await dan.field('Points 2').fill('5');
  await dan.page.getByRole('radio', { name: 'Approval required' }).tap();
  await dan.button('Create group').tap();
  await expect(shownCode(dan)).toHaveText(/^[A-Z2-9]{6}$/);
  const code = await shownCode(dan).innerText();

  const sam = await openPhone(await server.signUp({ displayName: 'Sam Carter' }));
  await addGroup(sam, 'Join by code');
  await enterCode(sam, 'O0O0O0');
  await expect(sam.text('Code not found')).toBeVisible();
  await expect(sam.field('Invite code')).toHaveValue('O0O0O0');
  await enterCode(sam, ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase());
  await expect(sam.text('Waiting for approval')).toBeVisible();

  await dan.button('Group settings').tap();
  await dan.button('Approve Sam Carter').tap();
  await expect(dan.text('Members · 2')).toBeVisible();

  await expect(row(sam)).toContainText(/2nd.*No check-in yet today/);
  await row(sam).tap();
  await expect(sam.button('Check in')).toBeVisible();
  await expect(sam.button('Group settings')).toBeHidden();
});

test('acceptance 10: a group that ended yesterday is a finished challenge, with no Check in', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const runners = await new Runners(server).create({ endDate: '2027-01-06' });
  await runners.checkIn(runners.sam, ['Run', 'Read']);
  const dan = await openPhone(runners.dan);
  await dan.openTab('Groups');
  await expect(dan.text('Active')).toBeVisible();

  await travelTo('2027-01-07T07:00:00Z');
  await expect(dan.text('Finished challenges')).toBeVisible();
  await expect(dan.text('Active')).toBeHidden();
  await expect(row(dan)).toContainText('Sam Carter leads (provisional)');
  await row(dan).tap();
  await expect(dan.text('Challenge finished')).toBeVisible();
  await expect(dan.button('Check in')).toBeHidden();

  await dan.button('Group info').tap();
  await expect(dan.text('Members · 2')).toBeVisible();
  await expect(dan.button('Suggest a habit')).toBeHidden();
  await expect(shownCode(dan)).toBeHidden();
  await dan.button('Ranking').tap();
  await expect(dan.page.getByRole('listitem')).toHaveText([/Sam Carter.*15$/, /Dan Keller.*0$/]);

  await travelTo('2027-01-10T07:00:00Z');
  await expect(dan.text('Sam Carter won').last()).toBeVisible();
});

test('the group form keeps its input, and makes one group however often it is sent', async ({ server, openPhone }) => {
  const member = await server.signUp();
  const phone = await openPhone(member);
  await addGroup(phone, 'Create');
  await phone.field('Group name').fill('Dawn Runers');
  await phone.field('Points 1').fill('2.5');
  await phone.button('Create group').tap();
  await expect(phone.text('The habit cannot be empty.')).toBeVisible();
  await expect(phone.text('Points are a whole number from 1 to 100.')).toBeVisible();

  await phone.button('Back').tap();
  await answer(phone, 'Keep editing');
  await phone.field('Habit 1').fill('Run');
  await phone.field('Points 1').fill('20');
  await phone.button('Add habit').tap();

  await phone.page.route('**/groups', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await phone.button('Create group').tap();
  await expect(phone.text(/out of reach/)).toBeVisible();
  expect((await ok(member.get('/groups'))).items).toHaveLength(1);

  await phone.page.unroute('**/groups');
  await phone.field('Group name').fill('Dawn Runners');
  await phone.button('Create group').tap();
  await expect(phone.button('Check in')).toBeVisible();
  expect((await ok(member.get('/groups'))).items).toMatchObject([
    { name: 'Dawn Runners', habits: [{ name: 'Run', points: 20 }] },
  ]);
});

test('a shared invite link carries its code across sign-up', async ({ runners, atFeed, openPhone }) => {
  const sam = await atFeed(runners.sam, { permissions: ['clipboard-read', 'clipboard-write'] });
  await sam.button('Group info').tap();
  await sam.button('Share').tap();
  await expect(sam.text('Invitation copied')).toBeVisible();
  const invitation = await sam.page.evaluate(() => navigator.clipboard.readText());
  const { inviteCode } = runners.group;
  expect(invitation).toContain(`The invite code is ${inviteCode}.`);

  const joel = await openPhone(undefined, { path: new URL(invitation.split('\n').pop()).pathname });
  const intoTheApp = joel.page.getByRole('link', { name: 'Open in the app' });
  await expect(intoTheApp).toHaveAttribute('href', new RegExp(`^menssocial://join/${inviteCode}`));
  await joel.button('Sign up and join').tap();
  await joel.page.goBack();
  await joel.button('I have an account').tap();
  await joel.signUp({ displayName: 'Joel Tan', email: 'joel@example.com', password: 'iron sharpens iron' });
  await expect(joel.field('Invite code')).toHaveValue(inviteCode);
  await inspect(joel, 'join-invited', '30 days, from 1 January');
  await joel.button('Join').tap();
  await expect(joel.button('Check in')).toBeVisible();
  await expect(sam.text('Members · 3')).toBeVisible();

  await joel.page.reload();
  await expect(joel.button('Check in')).toBeVisible();
  await joel.button('Back').tap();
  await addGroup(joel, 'Join by code');
  await enterCode(joel, invitation);
  await expect(joel.button('Check in')).toBeVisible();
});

test('a waiting request can be cancelled, and goes when it is rejected', async ({ server, openPhone }) => {
  const { dan, sam, group } = await new Runners(server).create({ policy: 'approval' });
  const [admin, asker] = await Promise.all([openPhone(dan), openPhone(sam)]);
  await admin.openTab('Groups');
  await expect(row(admin)).toContainText('1 request to answer');
  await asker.openTab('Groups');
  await asker.button('Cancel your request to Dawn Runners').tap();
  await expect(asker.text('No groups yet')).toBeVisible();
  await expect(row(admin)).not.toContainText('request');

  await addGroup(asker, 'Join by code');
  await enterCode(asker, group.inviteCode);
  await expect(asker.text('Waiting for approval')).toBeVisible();
  await row(admin).tap();
  await admin.button('Group settings').tap();
  await admin.button('Reject Sam Carter').tap();
  await expect(asker.text('No groups yet')).toBeVisible();
});

test('a row shows his rank, and counts a check-in that waits to be sent', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  await sam.goOffline();
  await openSheet(sam, 'Run');
  await submit(sam);
  await sam.button('Back').tap();
  await expect(sam.text('Offline')).toBeVisible();
  await expect(row(sam)).toContainText(/2nd.*Day 6 of 30.*Checked in, waiting to send/);
  await sam.goOnline();
  await expect(row(sam)).toContainText(/1st.*Checked in today/);
});

test('a swipe offers Leave to a member, and Delete too to the creator', async ({ runners, openPhone, atFeed }) => {
  const [dan, sam, joel] = await Promise.all([
    openPhone(runners.dan),
    openPhone(runners.sam),
    atFeed(await runners.join('Joel Tan')),
  ]);
  await sam.openTab('Groups');
  await swipeOpen(sam);
  await expect(sam.button('Leave')).toBeVisible();
  await expect(sam.button('Delete')).toBeHidden();
  await sam.button('Leave').tap();
  await answer(sam, 'Leave group');
  await expect(sam.text('No groups yet')).toBeVisible();

  await dan.openTab('Groups');
  await expect(row(dan)).toContainText('2 members');
  await swipeOpen(dan);
  await dan.button('Delete').tap();
  await answer(dan, 'Delete group');
  await expect(dan.text('No groups yet')).toBeVisible();
  await expect(joel.text('You are no longer in that group.')).toBeVisible();
  await expect(joel.text('No groups yet')).toBeVisible();
});
