import sharp from 'sharp';
import {
  addPhoto,
  card,
  chooseFile,
  expect,
  expectPhoto,
  habit,
  ok,
  openFeed,
  openSheet,
  sheet,
  submit,
  test,
} from './support/group-feed';
import { photoFile } from './support/photo';

test('acceptance 7: both habits and a photo make a 15-point check-in, and the ranking updates', async ({
  runners,
  atFeed,
}) => {
  await runners.checkIn(runners.dan, ['Run']);
  const [sam, dan] = await Promise.all([atFeed(runners.sam), atFeed(runners.dan)]);
  await expect(sam.text('Day 6 of 30 · 1 of 2 in today')).toBeVisible();

  await openSheet(sam, 'Run');
  await expect(sam.text('This brings you level with Dan at 10.')).toBeVisible();
  await habit(sam, 'Read').tap();
  await expect(sam.text('This puts you 1st, 5 ahead of Dan.')).toBeVisible();
  await addPhoto(sam, await photoFile());
  await sam.field('Note (optional)').fill('Cold one. <b>Five</b> kilometres.');
  await sam.button('Check in · 15 points').tap();

  for (const posted of [card(sam), card(dan, 'Sam Carter’s')]) {
    await expect(posted).toContainText(/Run, Read · \+15.*Cold one\. <b>Five<\/b> kilometres\./);
    await expectPhoto(posted);
  }
  await expect(sam.button('1st, You, 15 points, in today')).toBeVisible();
  await expect(dan.button('1st, Sam Carter, 15 points, in today')).toBeVisible();
  await expect(dan.text('Day 6 of 30 · 2 of 2 in today')).toBeVisible();
  expect((await runners.stored())[0]).toMatchObject({ points: 15, photo: { width: 1600, height: 1200 } });
});

test('a second visit edits the check-in, and the others see it change', async ({ runners, atFeed }) => {
  const first = await runners.checkIn(runners.sam, ['Run'], {
    note: 'Early',
    photoKey: await runners.upload(runners.sam),
  });
  const [sam, dan] = await Promise.all([atFeed(runners.sam), atFeed(runners.dan)]);

  await openSheet(sam, 'Read');
  await expect(habit(sam, 'Run')).toBeChecked();
  await expect(sam.field('Note (optional)')).toHaveValue('Early');
  await submit(sam);
  await expect(card(dan, 'Sam Carter’s')).toContainText('+15');
  expect(await runners.stored()).toMatchObject([{ id: first.id, photoKey: first.photoKey, note: 'Early' }]);

  await openSheet(sam, 'Run');
  await sam.button('Remove photo').tap();
  await sam.field('Note (optional)').fill('');
  await submit(sam);
  await expect(dan.button('1st, Sam Carter, 5 points, in today')).toBeVisible();
  await expect(card(dan, 'Sam Carter’s').locator('img')).toHaveCount(0);
  expect(await runners.stored()).toMatchObject([{ id: first.id, points: 5, photoKey: null, note: null }]);
});

test('the sheet says what is wrong, and keeps its draft when dismissed or killed', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  await openSheet(sam);
  await sam.button('Check in').tap();
  await expect(sam.text(/^Choose at least one habit\./)).toBeVisible();

  await habit(sam, 'Read').tap();
  await sam.field('Note (optional)').fill('🙏'.repeat(203));
  await addPhoto(sam);
  await sam.button('Check in · 5 points').tap();
  await expect(sam.text('The note is 3 characters too long (200 at most).')).toBeVisible();
  await sam.swipe(sam.text('What did you do?'), { y: 400 });
  await expect(sheet(sam)).toBeHidden();

  await sam.launch();
  await openFeed(sam);
  await openSheet(sam);
  await expect(habit(sam, 'Read')).toBeChecked();
  await expect(sam.field('Note (optional)')).toHaveValue('🙏'.repeat(203));
  await expectPhoto(sheet(sam));
  expect(await runners.stored()).toEqual([]);
});

test('the camera takes, flips and retakes a photo', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam, { permissions: ['camera'] });
  const shoot = async () => {
    await sam.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await sam.button('Take photo').tap();
    await expect(sam.button('Close camera')).toBeHidden();
    await expectPhoto(sheet(sam));
  };
  await openSheet(sam, 'Run');
  await sam.button('Camera').tap();
  await sam.button('Flip camera').tap();
  await sam.button('Turn flash on').tap();
  await expect(sam.button('Turn flash off')).toBeVisible();
  await shoot();
  await sam.button('Retake').tap();
  await shoot();
  await submit(sam);

  await expect.poll(() => runners.stored()).toMatchObject([{ photo: { width: 640, height: 480 } }]);
});

test('a denied camera offers the library, and with neither the photo is optional', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam, { permissions: [], viewport: { width: 320, height: 568 } });
  await openSheet(sam, 'Run');
  await sam.button('Camera').tap();
  await expect(sam.text('Choose a photo from your library instead.')).toBeVisible();
  const edge = async (locator, side: 'top' | 'bottom') =>
    (await locator.evaluate((it) => it.getBoundingClientRect()))[side];
  await expect
    .poll(async () => (await edge(sam.field('Note (optional)'), 'top')) - (await edge(sam.button('Library'), 'bottom')))
    .toBeGreaterThan(0);
  await expect(sam.text('The camera is off for this app')).toBeInViewport();

  const [chooser] = await Promise.all([sam.page.waitForEvent('filechooser'), sam.button('Library').tap()]);
  await chooser.element().dispatchEvent('cancel');
  await expect(sam.text('Photo is optional')).toBeVisible();
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ points: 10, photoKey: null }]);
});

test('whatever the picker hands over is sent as an upright JPEG, never enlarged, or refused', async ({
  runners,
  atFeed,
}) => {
  const sam = await atFeed(runners.sam);
  const previewed = async () => {
    const bytes = await sam.page
      .getByRole('img', { name: 'Your photo' })
      .evaluate(async (image: HTMLImageElement) => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
    const { format, width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
    return { format, width, height, exif };
  };
  await openSheet(sam, 'Run');
  await chooseFile(sam, { name: 'sunrise.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('No picture at all') });
  await expect(sam.text('That file could not be read as a photo. Choose another.')).toBeVisible();

  const sideways = await sharp((await photoFile()).buffer)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await addPhoto(sam, { name: 'sunrise.jpg', mimeType: 'image/jpeg', buffer: sideways });
  await expectPhoto(sheet(sam));
  expect(await previewed()).toEqual({ format: 'jpeg', width: 1200, height: 1600 });

  await sam.button('Remove photo').tap();
  await addPhoto(sam, await photoFile({ width: 500, height: 400, format: 'png' }));
  await expectPhoto(sheet(sam));
  expect(await previewed()).toEqual({ format: 'jpeg', width: 500, height: 400 });
  await submit(sam);
  await expect.poll(() => runners.stored()).toMatchObject([{ photo: { width: 500, height: 400 } }]);
});

test('black lettering on a clear ground is posted on white', async ({ runners, atFeed }) => {
  const sam = await atFeed(runners.sam);
  const lettering = sharp({ create: { width: 32, height: 32, channels: 4, background: 'black' } });
  const buffer = await lettering.extend({ right: 32, background: '#0000' }).png().toBuffer();
  await openSheet(sam, 'Run');
  await addPhoto(sam, { name: 'verse.png', mimeType: 'image/png', buffer });
  await submit(sam);

  await expect.poll(() => runners.stored()).toHaveLength(1);
  const posted = await ok(runners.dan.get(`/media/${(await runners.stored())[0].photoKey}`));
  const shades = await sharp(posted).greyscale().raw().toBuffer();
  expect([shades[0], shades[63]]).toEqual([0, 255]);
});

test('on a small phone the note, the comment box and their buttons stay above the keyboard', async ({
  runners,
  atFeed,
}) => {
  const sam = await atFeed(runners.sam, { viewport: { width: 360, height: 640 } });
  const typeWithKeyboardUp = async (field: string, button: string) => {
    await sam.field(field).tap();
    await sam.page.setViewportSize({ width: 360, height: 340 });
    await sam.page.keyboard.type('A long run by the river before the sun was up, and then two chapters at the table.');
    await expect(sam.field(field)).toBeInViewport({ ratio: 1 });
    await expect(sam.button(button)).toBeInViewport({ ratio: 1 });
    await sam.button(button).tap();
    await sam.page.setViewportSize({ width: 360, height: 640 });
  };
  await openSheet(sam, 'Run');
  await typeWithKeyboardUp('Note (optional)', 'Check in · 10 points');
  await expect(sheet(sam)).toBeHidden();
  await sam.button('0 comments').tap();
  await typeWithKeyboardUp('Comment', 'Send');
  await expect(sam.page.getByRole('article', { name: 'Your comment' })).toBeInViewport();
});
