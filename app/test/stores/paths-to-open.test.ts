import { ACTIVITY_KINDS } from '@mens-social/core/activity/kinds';
import { ACTIVITY_PATH, pathToOpen, placeToOpen } from '@mens-social/core/activity/paths';
import { expect, test } from 'vitest';
import { placesAt } from '@/routes/paths';

const [groupId, checkInId] = [crypto.randomUUID(), crypto.randomUUID()];
const SCREENS = {
  thread: { name: 'Thread', params: { checkInId } },
  group: { name: 'GroupFeed', params: { groupId } },
  notice: { name: 'Notice', params: { groupId } },
  groupSettings: { name: 'GroupSettings', params: { groupId } },
  groups: { name: 'Groups' },
  today: { name: 'Today' },
  profile: { name: 'Profile' },
  support: { name: 'Support' },
};

test('every link in an email or a notification is an address that the app has', () => {
  for (const kind of [...Object.keys(ACTIVITY_KINDS), 'check_in']) {
    const pointer = { kind, groupId, checkInId };
    expect(placesAt(pathToOpen(pointer)).at(-1)).toMatchObject(SCREENS[placeToOpen(pointer)]);
  }
  expect(placesAt(pathToOpen({ kind: 'verse' }))).toMatchObject([{ name: 'Today' }]);
  expect(placesAt(ACTIVITY_PATH).at(-1)).toMatchObject({ name: 'Activity' });
});
