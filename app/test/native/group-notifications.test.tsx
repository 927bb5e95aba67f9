import { signUpElsewhere } from './support/app';
import { notificationCentre as centre } from './support/notifications';
import { passTime, signedIn, timesOn } from './support/reminders';

async function withApprovalGroup(admin) {
  const form = { name: 'Dawn Runners', startDate: '2027-01-01', policy: 'approval' };
  const { data: group } = await admin.api.post('/groups', { ...form, habits: [{ name: 'Run', points: 10 }] });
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
