import { createGroup, uploadPhoto } from './groups';
import { ok } from './client';
import type { Member } from './client';

/** Has `man` use every feature beside `friend`. All that he writes holds `mark`. */
export async function useEveryFeature(man: Member, friend: Member, mark: string) {
  const { streak } = await ok(man.post('/verse/read'));
  const today = streak.lastReadDate;
  await ok(man.patch('/me', { photoKey: await uploadPhoto(man) }));
  await ok(man.patch('/me/settings', { verseReminderTime: '06:45' }));
  const note = await ok(man.post('/notes', { text: `${mark} first draft`, tag: `${mark} tag`, verseDate: today }));
  await ok(man.patch(`/notes/${note.id}`, { text: `${mark} note` }));
  const habit = await ok(man.post('/habits', { name: `${mark} habit`, weekdays: [0, 1, 2, 3, 4, 5, 6] }));
  await ok(man.put(`/habits/${habit.id}/logs/${today}`, { done: true }));
  await ok(man.post('/support', { type: 'problem', text: `${mark} ticket text`, appVersion: '1.0.0' }));
  await createGroup(man, [], { name: `${mark} alone`, description: `${mark} description` });

  const group = await createGroup(friend, [man]);
  const checkIn = await ok(group.checkIn(man, { note: `${mark} check-in`, photoKey: await uploadPhoto(man) }));
  const friends = await ok(group.checkIn(friend, { note: 'Five miles' }));
  await ok(man.post(`${group.path}/suggestions`, { name: `${mark} suggestion`, points: 5 }));
  for (const [who, { id }, text] of [
    [man, friends, `${mark} comment`],
    [friend, checkIn, 'Well done'],
  ]) {
    await ok(who.put(`/checkins/${id}/sharpen`, { sharpened: true }));
    await ok(who.post(`/checkins/${id}/comments`, { text }));
  }
  await ok(man.post('/reports', { targetType: 'member', targetId: friend.id, reason: `${mark} reason` }));
  await ok(friend.post('/reports', { targetType: 'checkin', targetId: checkIn.id }));
  return { group, checkIn, friends, note, habit, today };
}
