import { addDays } from '@mens-social/core/days';
import sharp from 'sharp';
import { SHIPPED } from '../server/src/bibles/library';
import { publishVerses } from '../server/src/reading/publish';
import { starterVerse } from '../server/src/reading/starter';
import { textsOf } from '../server/src/reading/translate';
import { expect, ok, test } from './support/fixtures';
import { inspect } from './support/inspect';

const TODAY = '2027-01-06';
const publish = (server, reference, text = textsOf(SHIPPED, reference).WEB, translation = 'WEB') =>
  publishVerses(server.ctx, [{ date: TODAY, reference, text, translation, reflection: 'Say it plainly.' }]);

test('offline, he changes his Bible, keeps verses and learns one, and his account hears of it', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const reference = '1 John 1:8-2:1';
  await publish(server, reference);
  const man = await server.signUp();
  const phone = await openPhone(man);
  await phone.serveCoffee();
  await inspect(phone, 'today-long', 'Reflection');
  await phone.goOffline();
  await phone.launch();

  await phone.button('Read the whole chapter').tap();
  await expect(phone.page.getByTestId('highlighted-verse')).toHaveCount(4);
  await phone.page.getByRole('checkbox', { name: /atoning sacrifice/ }).tap();
  await inspect(phone, 'chapter-picked', phone.page.getByRole('group', { name: '1 John 2:2' }));
  await phone.button('Keep this verse').tap();
  await phone.button('Back').tap();

  await phone.button(/Change translation/).tap();
  await inspect(phone, 'translation', 'King James Version');
  await phone.page.getByRole('radio', { name: /King James/ }).tap();
  await expect(phone.text(textsOf(SHIPPED, reference).KJV)).toBeVisible();
  await phone.button('Keep this verse').tap();
  await phone.button(/^Kept verses/).tap();
  await inspect(phone, 'kept-verses', '2 verses');

  await phone.button('Learn 1 John 2:2 by heart').tap();
  const hidden = phone.page.getByTestId('hidden-word');
  await phone.page.getByTestId('learned-verse').tap();
  await expect(hidden).toHaveCount(4);
  await phone.button('Hide more words').tap();
  await expect(hidden).toHaveCount(8);
  await inspect(phone, 'by-heart', 'Check myself');
  await phone.button('Back').tap();

  await phone.goOnline();
  await expect(phone.text(textsOf(SHIPPED, '1 John 2:2').KJV)).toBeVisible();
  const second = await openPhone(man);
  await second.openTab('Profile');
  await expect(second.button(/^Translation/)).toContainText('KJV');
  await second.button('Kept verses').tap();
  await expect(second.page.getByTestId('kept-verse')).toHaveCount(2);
  expect((await ok(man.get('/me/export'))).keptVerses).toHaveLength(2);
});

test('the picture holds the longest starter passage above the ridges', async ({ server, openPhone }, info) => {
  const [longest] = Array.from({ length: 366 }, (_, day) => starterVerse(addDays('2028-01-01', day)).reference)
    .flatMap((reference) =>
      Object.entries(textsOf(SHIPPED, reference)).map(([code, text]) => ({ reference, code, text })),
    )
    .sort((a, b) => b.text.length - a.text.length);
  await publish(server, longest.reference, longest.text, longest.code);
  const phone = await openPhone(await server.signUp());
  await phone.serveCoffee();
  await phone.goOffline();
  await phone.button('Share this verse').tap();
  await phone.page.getByRole('radio', { name: 'Night' }).tap();
  await inspect(phone, 'share', 'Share picture');

  const picture = phone.page.getByTestId('verse-picture');
  const [frame, words] = [await picture.boundingBox(), await picture.getByText(longest.text).boundingBox()];
  expect(words.y).toBeGreaterThan(frame.y);
  expect(words.y + words.height).toBeLessThan(frame.y + 0.74 * frame.height);

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.button('Share picture').tap()]);
  await download.saveAs(info.outputPath('verse.png'));
  const { data, info: size } = await sharp(info.outputPath('verse.png'))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(size).toMatchObject({ width: 1080, height: 1728 });
  const lastLetter = data.findLastIndex((level) => level > 230) / data.length;
  expect(lastLetter).toBeCloseTo((words.y + words.height - frame.y) / frame.height, 1);
});

test('Listen uses a voice on the device, and never one online', async ({ server, openPhone }) => {
  await publish(server, 'John 11:35');
  const phone = await openPhone(await server.signUp());
  await phone.serveCoffee();
  // Headless Chromium has no voices.
  await phone.page.evaluate(`
    window.voices = [{ name: 'Cloud', lang: 'en-US', localService: false, default: true }];
    window.said = [];
    window.SpeechSynthesisUtterance = class { constructor(text) { this.text = text; } };
    void Object.assign(speechSynthesis, {
      getVoices: () => voices,
      speak: ({ voice, text }) => said.push(voice.name + ': ' + text),
      cancel: () => said.push('silence'),
    })`);
  await phone.button('Listen').tap();
  await expect(phone.text(/no English voice/)).toBeVisible();

  await phone.page.evaluate(`voices.push({ name: 'Own', lang: 'en-GB', localService: true })`);
  await expect(async () => {
    await phone.button('Listen').tap();
    await expect(phone.button('Stop')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await phone.openTab('Habits');
  await expect
    .poll(() => phone.page.evaluate('said'))
    .toEqual(['Own: John 11, verse 35', 'Own: Jesus wept.', 'Own: Say it plainly.', 'silence']);
});

test('a note opens the passage that he saw, after its day was given another', async ({ server, openPhone }) => {
  const man = await server.signUp();
  await ok(man.post('/notes', { text: 'Call Dan.', verseDate: TODAY }));
  await publish(server, 'John 11:35');
  const phone = await openPhone(man);
  await phone.serveCoffee();
  await phone.text('Call Dan.').tap();
  await phone.button('Open the verse and reflection').tap();
  await expect(phone.text(starterVerse(TODAY).reflection)).toBeVisible();
});
