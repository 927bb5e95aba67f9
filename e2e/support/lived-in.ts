import { addDays } from '@mens-social/core/days';
import { ok, test as base, type Member, type Phone, type TestServer } from './fixtures';
import { Runners } from './group-feed';
import { SMALL_PHONE } from './inspect';
import { seedNotes } from './notebook';

const LONG_NAME = 'Bartholomew Featherstonehaugh-Okonkwo Jr';
const LONG_GROUP = 'Dawn Runners of St Bartholomew’s and the Lower Valley Parish';
export const LONG_HABIT = 'Read a chapter aloud to the boys at bed';
const LONG_TAG = 'fatherhood-and-patience';

/** Twelve days, from 26 December to 6 January, of a man with a long name who uses everything. */
async function livedIn(server: TestServer) {
  server.clock.set('2026-12-26T06:00:00Z');
  const runners = await new Runners(server).create({
    name: LONG_GROUP,
    description:
      'Out of the door before six, then a chapter. We meet at the bridge on Saturdays, whatever the weather.',
    startDate: '2026-12-26',
    habits: [
      { name: 'Run', points: 10 },
      { name: 'Read', points: 5 },
      { name: LONG_HABIT, points: 100 },
    ],
  });
  const { dan: me, sam, group } = runners;
  await ok(me.patch('/me', { displayName: LONG_NAME }));
  const friend = await runners.join('Maximiliano Vasconcelos de Albuquerque');
  await runners.join('Joel Tan');
  await runners.join('Mike Obi');
  const advent = { name: 'Advent', startDate: '2026-12-26', endDate: '2026-12-31', policy: 'open' };
  const past = await ok(friend.post('/groups', { ...advent, habits: [{ name: 'Pray', points: 10 }] }));
  await ok(me.post('/groups/join', { code: past.inviteCode }));
  await ok(friend.post(`/groups/${past.id}/checkins`, { habitIds: [past.habits[0].id] }));
  const habit = await ok(me.post('/habits', { name: LONG_HABIT, weekdays: [0, 1, 2, 3, 4, 5, 6] }));
  await ok(me.post('/habits', { name: 'Lift', weekdays: [1, 4] }));

  for (let day = '2026-12-26'; day < '2027-01-06'; day = addDays(day, 1)) {
    server.clock.set(`${day}T06:30:00Z`);
    if (day === '2026-12-30') continue;
    await ok(me.post('/verse/read'));
    await ok(me.put(`/habits/${habit.id}/logs/${day}`, { done: true }));
    await runners.checkIn(me, ['Run', 'Read']);
    await runners.checkIn(friend, ['Run', LONG_HABIT]);
  }

  server.clock.set('2027-01-06T06:45:00Z');
  const note = 'Cold one. Five kilometres along the river, then Proverbs with the boys.';
  const photoKey = await runners.upload(friend);
  const checkIn = await runners.checkIn(friend, ['Run', 'Read', LONG_HABIT], { note, photoKey });
  for (const man of [me, sam]) {
    await ok(man.put(`/checkins/${checkIn.id}/sharpen`, { sharpened: true }));
    await ok(man.post(`/checkins/${checkIn.id}/comments`, { text: 'Well run, brother. Same time tomorrow?' }));
  }
  await ok(sam.post(`/groups/${group.id}/suggestions`, { name: 'No phone in the bedroom after ten', points: 20 }));
  await ok(me.patch(`/groups/${group.id}`, { policy: 'approval' }));
  await runners.join('Christopher Montgomery-Fitzgerald');
  await seedNotes(me, [
    { at: '2026-12-28T07:00Z', text: 'Finish the job properly, even the part nobody will inspect.', tag: 'work' },
    { at: '2027-01-04T07:00Z', text: 'Be as patient with my son as God has been with me.', tag: LONG_TAG },
    { at: '2027-01-05T07:00Z', text: 'Ask Sam what he sees in me. Don’t argue with the answer.', tag: 'prayer' },
  ]);
  await ok(me.post('/notes', { text: 'Call Dad on Sunday.', tag: LONG_TAG, verseDate: '2027-01-05' }));
  await ok(friend.post('/support', { type: 'suggestion', text: 'A tea option, for Lent.', appVersion: '1.0.0' }));
  server.clock.set('2027-01-06T07:05:00Z');
  return { me, friend, runners };
}

/** `phone` is the smallest one, signed in as the man of `life`. */
export const test = base.extend<{ life; openSmall(member?: Member): Promise<Phone>; phone: Phone }>({
  life: async ({ server }, provide) => provide(await livedIn(server)),
  openSmall: ({ openPhone }, provide) => provide((member) => openPhone(member, { viewport: SMALL_PHONE })),
  phone: async ({ life, openSmall }, provide) => provide(await openSmall(life.me)),
});
