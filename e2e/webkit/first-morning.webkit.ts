import { writeFileSync } from 'node:fs';
import { addDays } from '@mens-social/core/days';
import sharp from 'sharp';
import { SHIPPED } from '../../server/src/bibles/library';
import { publishVerses } from '../../server/src/reading/publish';
import { textsOf } from '../../server/src/reading/translate';
import { expect, ok, Runners, test as base } from '../support/group-feed';
import { ENTRY_FIELD } from '../support/notebook';
import { photoFile } from '../support/photo';
import { WebKit } from './webkit';

const TODAY = new Date().toISOString().slice(0, 10);
/** In lower case, because the driver drops the shift key once it has used the pointer. */
const LONG_NOTE =
  'out before six with the dog, along the river and back over the hill. cold, dark, and worth every step of it.';

/** Takes away what iOS 15.4 lacks, and what it offers only in a secure context. */
function forgetNewerFeatures() {
  delete window.OffscreenCanvas;
  delete Navigator.prototype.storage;
}

const test = base.extend<{ webkit: WebKit; signedIn: WebKit }>({
  // WebDriver cannot set the browser's clock.
  now: new Date().toISOString(),
  runners: async ({ server }, provide) =>
    provide(await new Runners(server).create({ startDate: TODAY, endDate: addDays(TODAY, 29) })),
  webkit: async ({ server: _outlivesTheBrowser }, provide, info) => {
    const webkit = await WebKit.start();
    await provide(webkit);
    await webkit.screenshot(info.outputPath('last.png')).finally(() => webkit.close());
  },
  signedIn: async ({ webkit, server, runners }, provide) => {
    // The same verse every day, long enough to break into lines.
    const verse = { reference: 'Joshua 1:9', text: textsOf(SHIPPED, 'Joshua 1:9').WEB, translation: 'WEB' };
    await publishVerses(server.ctx, [{ ...verse, date: TODAY, reflection: 'Take the first step.' }]);
    await webkit.driver.get(server.url);
    await webkit.run(forgetNewerFeatures);
    await webkit.type('Email', runners.sam.email);
    await webkit.type('Password', runners.sam.password);
    await webkit.tap('Sign in');
    await webkit.find('serve the coffee');
    await provide(webkit);
  },
});

test('he joins by a link, and checks in with a photo and a note that he can read', async ({
  webkit,
  server,
  runners,
}, info) => {
  await webkit.driver.get(`${server.url}/join/${runners.group.inviteCode}`);
  await webkit.run(forgetNewerFeatures);
  await webkit.find('Dawn Runners');
  await webkit.tap('Sign up and join');
  await webkit.type('Display name', 'Joel Abara');
  await webkit.type('Email', 'joel@example.org');
  await webkit.type('Password', 'correct horse battery');
  await webkit.tap('Create account');
  await webkit.tap('Check in');

  const note = await webkit.find('Note (optional)', 'textarea');
  await note.sendKeys(LONG_NOTE.slice(0, 80));
  await expect.poll(() => webkit.run((field) => field.scrollHeight - field.clientHeight, note)).toBe(0);
  await webkit.run((field) => field.blur(), note);

  writeFileSync(info.outputPath('photo.jpg'), (await photoFile()).buffer);
  // Under WebDriver a file chooser cancels itself, and the picker would then remove its input.
  await webkit.run(() => addEventListener('cancel', (event) => event.stopPropagation(), true));
  await webkit.tap('Library');
  await webkit.driver.findElement({ css: 'input[type=file]' }).sendKeys(info.outputPath('photo.jpg'));
  await webkit.find('Remove photo');
  await webkit.tap('Run');
  await webkit.tap('Check in · 10 points');
  await expect
    .poll(() => runners.stored())
    .toMatchObject([{ points: 10, note: LONG_NOTE.slice(0, 80).trim(), photoKey: expect.any(String) }]);
});

test('the verse’s picture is its preview', async ({ signedIn: webkit }, info) => {
  await webkit.holdUntil('serve the coffee', 'Write in notebook');
  await webkit.tap('Share this verse');
  await webkit.find('Share picture');
  await webkit.run(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.shared = [...new Uint8Array(await files[0].arrayBuffer())]);
  });
  await webkit.tap('Share picture');
  const shared = Buffer.from(await webkit.driver.wait(() => webkit.run(() => window.shared), 15_000));
  const box = await webkit.driver.findElement({ css: '[data-testid=verse-picture]' }).getRect();
  const preview = await sharp(Buffer.from(await webkit.driver.takeScreenshot(), 'base64'))
    .extract({ left: Math.round(box.x), top: Math.round(box.y), width: box.width, height: box.height })
    .toBuffer();
  writeFileSync(info.outputPath('shared.png'), shared);

  // At this size a cell is about one word.
  const [ours, theirs] = await Promise.all(
    [shared, preview].map((png) => sharp(png).resize(10, 16, { fit: 'fill' }).greyscale().raw().toBuffer()),
  );
  expect(Math.max(...ours.map((level, at) => Math.abs(level - theirs[at])))).toBeLessThan(20);
});

test('he holds for the verse, and writes an entry in a field that grows', async ({ signedIn: webkit, runners }) => {
  await webkit.holdUntil('serve the coffee', 'Write in notebook');
  await webkit.tap('Write in notebook');
  await webkit.type(ENTRY_FIELD, LONG_NOTE.repeat(2));
  const field = await webkit.find(ENTRY_FIELD, 'textarea');
  expect(await webkit.run((input) => input.scrollHeight - input.clientHeight, field)).toBe(0);
  await webkit.tap('Save');
  await expect
    .poll(async () => (await ok(runners.sam.get('/notes'))).items)
    .toMatchObject([{ text: LONG_NOTE.repeat(2) }]);
});

test('0800 typed as the reminder time is 08:00', async ({ signedIn: webkit, runners }) => {
  await webkit.tap('Profile');
  await webkit.run((input) => input.focus(), await webkit.find('Verse reminder time', 'input'));
  await webkit.driver.actions().sendKeys('0800').perform();
  await expect.poll(async () => (await ok(runners.sam.get('/me/settings'))).verseReminderTime).toBe('08:00');
});
