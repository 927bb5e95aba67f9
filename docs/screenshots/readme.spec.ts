// Draws the manual's pictures from the real app and server: `npm run screenshots`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createGroup } from '../../server/test/support/groups';
import type { Phone } from '../../e2e/support/fixtures';
import {
  addPhoto,
  card,
  expect,
  expectPhoto,
  ok,
  openFeed,
  openSheet,
  Runners,
  test,
} from '../../e2e/support/group-feed';
import { entries, seedNotes } from '../../e2e/support/notebook';

const [WIDTH, HEIGHT, GAP] = [390, 844, 16];

async function shoot(phone: Phone) {
  await phone.page.waitForTimeout(1200);
  return phone.page.screenshot();
}

function saveRow(name: string, shots: Buffer[]) {
  const width = shots.length * (WIDTH + GAP) - GAP;
  return sharp({ create: { width: width * 2, height: HEIGHT * 2, channels: 4, background: 'transparent' } })
    .composite(shots.map((input, index) => ({ input, left: index * (WIDTH + GAP) * 2, top: 0 })))
    .webp({ quality: 86 })
    .toFile(fileURLToPath(new URL(name, import.meta.url)));
}

test.use({ now: '2027-01-02T06:30:00Z' });

test('a morning', async ({ server, openPhone }) => {
  const runners = await new Runners(server).create();
  const { sam, dan } = runners;
  const others = [await runners.join('Mike Okafor'), await runners.join('Joel Tan')];
  for (const day of [2, 3, 4, 5]) {
    server.clock.set(`2027-01-0${day}T06:30:00Z`);
    await ok(sam.post('/verse/read'));
    for (const [index, member] of [dan, sam, ...others].entries()) {
      await runners.checkIn(member, index < 2 || day % index ? ['Run', 'Read'] : ['Read']);
    }
  }
  server.clock.set('2027-01-06T06:12:00Z');
  await runners.checkIn(others[0]);
  const run = await runners.checkIn(dan, ['Run', 'Read'], {
    photoKey: await runners.upload(dan),
    note: 'Cold one. Five kilometres, then Proverbs.',
  });
  for (const member of others) await ok(member.put(`/checkins/${run.id}/sharpen`, { sharpened: true }));
  await ok(sam.patch('/me/settings', { socialOn: false, milestoneOn: false }));
  const { items } = await ok(sam.get('/notifications'));
  if (items.length > 0) await ok(sam.post('/notifications/ack', { ids: items.map(({ id }) => id) }));
  const verseOn = async (date: string) => ({ date, reference: (await ok(sam.get(`/verse/days/${date}`))).reference });
  await seedNotes(sam, [
    {
      at: '2027-01-05T06:40:00Z',
      tag: 'prayer',
      verse: await verseOn('2027-01-05'),
      text: 'Ask Dan what he sees in me. Don’t argue with the answer.',
    },
    {
      at: '2027-01-04T06:40:00Z',
      tag: 'family',
      verse: await verseOn('2027-01-04'),
      text: 'Be as patient with my son as God has been with me.',
      answer: { date: '2027-01-05', text: 'We talked for an hour.' },
    },
    {
      at: '2027-01-02T06:40:00Z',
      tag: 'work',
      verse: await verseOn('2027-01-02'),
      text: 'Finish the job properly, even the part nobody will inspect.',
    },
  ]);

  const phone = await openPhone(sam, { deviceScaleFactor: 2, locale: 'en-GB', reducedMotion: 'no-preference' });
  await expect(phone.page.getByTestId('coffee-card')).toContainText('Proverbs');
  const locked = await shoot(phone);
  const { clock } = phone.context;
  await clock.pauseAt(server.clock.now() + 5000);
  const lift = await phone.press(phone.page.getByTestId('coffee-card'));
  await clock.runFor(620);
  const pouring = await shoot(phone);
  await clock.resume();
  await expect(phone.button('Write in notebook')).toBeVisible();
  await lift();
  await saveRow('today.webp', [locked, pouring, await shoot(phone)]);

  await phone.openTab('Notebook');
  await expect(entries(phone)).toHaveCount(3);
  const notebook = await shoot(phone);
  await openFeed(phone);
  await expectPhoto(card(phone, 'Dan Keller’s'));
  const feed = await shoot(phone);
  await openSheet(phone, 'Run', 'Lights out');
  await addPhoto(phone);
  await saveRow('notebook-and-check-in.webp', [notebook, feed, await shoot(phone)]);
});

test('a group’s week', async ({ server, openPhone }) => {
  server.clock.set('2027-02-09T06:30:00Z');
  const names = ['Dan Keller', 'Sam Carter', 'Mike Okafor', 'Joel Tan', 'Luis Ortega', 'Ben Hale'];
  const men = await Promise.all(names.map((displayName) => server.signUp({ displayName })));
  const [dan, sam, mike, joel] = men;
  const group = await createGroup(dan, men.slice(1), {
    name: 'Lent with Mark',
    startDate: '2027-02-10',
    endDate: '2027-03-27',
    habits: [
      { name: 'Read', points: 10, weekdays: [1, 2, 3, 4, 5, 6], reading: 'Mark' },
      { name: 'Train', points: 5, perWeek: 3 },
      { name: 'Meet', points: 20, weekdays: [6] },
    ],
  });
  const [read, train] = group.habits.map(({ id }) => id);
  const ask = (man, note: string) => ok(group.checkIn(man, { habitIds: [read], note, askPrayer: true }));
  for (const day of [10, 11, 12, 13, 15, 16, 17, 18]) {
    server.clock.set(`2027-02-${day}T06:10:00Z`);
    for (const [at, man] of men.entries())
      if (day === 18 ? at > 1 : (day + at) % 7 || at < 2)
        await ok(group.checkIn(man, { habitIds: (day + at) % 2 ? [read] : [read, train] }));
    if (day < 18) await ok(sam.post('/verse/read'));
    if (day === 11) {
      const { id } = await ask(joel, 'Interview on Friday.');
      server.clock.set('2027-02-11T18:00:00Z');
      await ok(joel.put(`/checkins/${id}/prayer`, { state: 'answered', answer: 'I start in March. Thank you, men.' }));
    }
    if (day === 16) {
      const { id } = await ask(mike, 'Dad goes in for heart surgery on Monday.');
      for (const man of [dan, sam, joel]) await ok(man.put(`/checkins/${id}/sharpen`, { sharpened: true }));
    }
  }
  await ok(dan.put(`${group.path}/notice`, { text: 'Saturday is at the bridge, 7:00. Bring gloves.' }));
  const openQuietly = async (man) => {
    await ok(man.patch('/me/settings', { socialOn: false, milestoneOn: false }));
    const { items } = await ok(man.get('/notifications'));
    if (items.length > 0) await ok(man.post('/notifications/ack', { ids: items.map(({ id }) => id) }));
    return openPhone(man, { deviceScaleFactor: 2, locale: 'en-GB' });
  };

  const member = await openQuietly(sam);
  await member.serveCoffee();
  await member.button('1 to pray for').scrollIntoViewIfNeeded();
  const today = await shoot(member);
  await member.button(/^Today’s passage/).tap();
  const passage = await shoot(member);
  await member.button('Back').tap();
  await member.button('1 to pray for').tap();
  await saveRow('group-week.webp', [today, passage, await shoot(member)]);

  const leader = await openQuietly(dan);
  const shots = [];
  for (const path of [`/settings/habit?habitId=${read}`, '', '/ranking?show=week']) {
    await leader.launch(`/app/groups/${group.id}${path}`);
    await expect(leader.button('Back')).toBeVisible();
    shots.push(await shoot(leader));
  }
  await saveRow('leading.webp', shots);
});
