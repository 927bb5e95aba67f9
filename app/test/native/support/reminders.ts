import { launchApp, signUpElsewhere, startWorld, travelTo } from './app';
import { registeredTasks } from './background';
import { createGroup } from './group';
import { notificationCentre as centre } from './notifications';

beforeEach(() => {
  centre.reset();
  registeredTasks.clear();
});

// The phone is in Berlin, an hour ahead of UTC in January.
export const berlin = (dayAndTime) => `2027-01-${dayAndTime}:05+01:00`;

export const timesOn = (day) =>
  [...centre.pending.values()]
    .filter(({ identifier }) => identifier.endsWith(`2027-01-${day}`))
    .map(({ trigger }) => trigger.date.toTimeString().slice(0, 5))
    .sort();

export async function signedIn({
  now = berlin('06T06:00'),
  permission = 'granted',
  prepare = async (sam) => sam,
} = {}) {
  await startWorld(now);
  centre.permission = permission;
  const sam = await signUpElsewhere('Sam');
  const prepared = await prepare(sam);
  const app = await launchApp();
  await app.signIn(sam);
  return { app, sam, ...prepared };
}

export async function passTime(app, dayAndTime) {
  await travelTo(berlin(dayAndTime));
  await app.act(centre.deliverDue);
  await app.foreground();
}

export async function withCheckIn(sam) {
  const dan = await signUpElsewhere('Dan');
  const group = await createGroup(dan);
  await sam.api.post('/groups/join', { code: group.inviteCode });
  const { data: checkIn } = await sam.api.post(`/groups/${group.id}/checkins`, { habitIds: [group.habits[0].id] });
  return { dan, checkIn, comment: (text) => dan.api.post(`/checkins/${checkIn.id}/comments`, { text }) };
}

export async function read(app) {
  await app.press('Today', 'tab');
  app.fireEvent(await app.screen.findByTestId('coffee-card'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await app.screen.findByRole('button', { name: 'Write in notebook' });
}
