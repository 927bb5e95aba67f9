import { ACTIVITY_KINDS } from '@mens-social/core/activity/kinds';
import { signUpElsewhere } from './support/app';
import { createGroup } from './support/group';
import { notificationCentre as centre } from './support/notifications';
import { passTime, signedIn, timesOn } from './support/reminders';

async function withApprovalGroup(admin) {
  const group = await createGroup(admin, { policy: 'approval' });
  return { group, ask: (man) => man.api.post('/groups/join', { code: group.inviteCode }) };
}

async function tapWhenShown(app, title) {
  const shown = () => centre.presented.find(({ content }) => content.title === title);
  await app.waitFor(() => expect(shown()).toBeDefined());
  await app.act(async () => centre.tap(shown()));
  return shown().content.body;
}

test('a tap on a request to join opens it, ready to approve', async () => {
  const { app, sam, group, ask } = await signedIn({ prepare: withApprovalGroup });
  await ask(await signUpElsewhere('Dan'));
  expect(await tapWhenShown(app, 'Dawn Runners')).toBe('Dan asked to join.');
  await app.press(/^Approve/);
  await app.waitFor(async () => expect((await sam.api.get(`/groups/${group.id}`)).data.memberCount).toBe(2));
});

test('a tap on an approval opens the group that he was waiting for', async () => {
  const { app, sam, dan, group } = await signedIn({
    async prepare(sam) {
      const dan = await signUpElsewhere('Dan');
      const { group, ask } = await withApprovalGroup(dan);
      await ask(sam);
      return { dan, group };
    },
  });
  await app.press('Groups', 'tab');
  await app.screen.findByText('Dawn Runners');
  await dan.api.patch(`/groups/${group.id}/members/${sam.id}`, { state: 'active' });
  expect(await tapWhenShown(app, 'Dawn Runners')).toMatch(/You are in/);
  await app.screen.findByRole('button', { name: 'Group info' });
});

test('a check-in made on another device cancels the 19:00 reminder when he returns to the app', async () => {
  const { app, sam, group } = await signedIn({ prepare: withApprovalGroup });
  await app.waitFor(() => expect(timesOn('06')).toContain('19:00'));
  await sam.api.post(`/groups/${group.id}/checkins`, { habitIds: [group.habits[0].id] });
  await app.foreground();
  await app.waitFor(() => expect(timesOn('06')).not.toContain('19:00'));
  expect(timesOn('07')).toContain('19:00');
});

test('a tap on the 19:00 reminder opens the one group that waits, or else the list', async () => {
  const { app, sam } = await signedIn({ prepare: withApprovalGroup });
  await app.waitFor(() => expect(timesOn('06')).toContain('19:00'));
  await passTime(app, '06T19:00');
  expect(await tapWhenShown(app, 'Time to check in')).toBe('Tell Dawn Runners what you did today.');
  await app.screen.findByRole('button', { name: 'Group info' });

  await withApprovalGroup(sam);
  await app.waitFor(() => expect(centre.pending.get('check_in:2027-01-07').content.body).toMatch(/^2 groups/));
  centre.presented = [];
  await passTime(app, '07T19:00');
  await tapWhenShown(app, 'Time to check in');
  await app.waitFor(() => expect(app.screen.getAllByText('Dawn Runners')).toHaveLength(2));
  expect(app.screen.queryByRole('button', { name: 'Group info' })).toBeNull();
});

const KINDS_BY_SCREEN = {
  Thread: ['prayer_answered', 'sharpen', 'comment', 'reply', 'prayer', 'comment_removed'],
  GroupFeed: [
    'notice_removed',
    'check_in',
    'encouragement',
    'join_approved',
    'result',
    'checkin_removed',
    'member_joined',
    'suggestion_answered',
  ],
  GroupSettings: ['join_request', 'restored', 'made_admin', 'suggestion'],
  Groups: ['join_declined', 'member_removed', 'rematch'],
  Today: ['verse', 'noon_nudge', 'evening_nudge', 'milestone'],
  Profile: ['avatar_removed', 'name_reset'],
  Support: ['support_answer'],
  Notice: ['notice'],
};

test('a tap on each kind of notification opens its screen', async () => {
  const { app, sam, group } = await signedIn({ prepare: withApprovalGroup });
  const { data: checkIn } = await sam.api.post(`/groups/${group.id}/checkins`, { habitIds: [group.habits[0].id] });
  const { push } = require('@/platform/push');
  const { navigationRef } = require('@/routes/ref');
  const shown = () => navigationRef.getCurrentRoute().name;
  expect(Object.values(KINDS_BY_SCREEN).flat()).toEqual(expect.arrayContaining(Object.keys(ACTIVITY_KINDS)));

  for (const [screen, kinds] of Object.entries(KINDS_BY_SCREEN)) {
    for (const kind of kinds) {
      await app.act(async () => navigationRef.navigate('Tabs', { screen: 'Habits' }, { pop: true }));
      await push.schedule(kind, null, {
        id: kind,
        title: kind,
        body: '',
        ...(screen !== 'Today' && { groupId: group.id, checkInId: checkIn.id }),
      });
      await tapWhenShown(app, kind);
      await app.waitFor(() => expect([kind, shown()]).toEqual([kind, screen]));
    }
  }
});
