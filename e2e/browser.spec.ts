// What differs between browsers, and what a slow connection shows. e2e/webkit/ has the rest.
import type { Phone } from './support/fixtures';
import { expect, openFeed, openSheet, test } from './support/group-feed';
import { inspect, setBrowserTextScale } from './support/inspect';

/** Keeps a script from arriving, and gives the function that lets it through. */
async function holdBack(phone: Phone, script: string) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await phone.context.route(`**/${script}-*.js`, (route) => released.then(() => route.continue()));
  return release;
}

test('on a slow connection he reads the invitation, and neither his tap nor his sign-up is lost', async ({
  server,
  runners,
  openPhone,
}) => {
  const phone = await openPhone(undefined, { path: '/privacy' });
  const [loadApp, loadScreens] = [await holdBack(phone, 'index'), await holdBack(phone, 'member-screens')];
  await phone.page.goto(`${server.url}/join/${runners.group.inviteCode}`, { waitUntil: 'commit' });
  await inspect(phone, 'served-invitation', '30 days, from 1 January');
  await phone.text('Sign up and join').tap();
  loadApp();

  await phone.field('Display name').fill('Joel Abara');
  await phone.field('Email').fill('joel@example.org');
  await phone.field('Password').fill('correct horse battery');
  await phone.button('Create account').tap();
  await expect(phone.button('Create account')).toBeHidden();
  loadScreens();
  await expect(phone.button('Group info')).toBeVisible();
});

test('a browser that is too old is told so', async ({ runners, openPhone }) => {
  const phone = await openPhone();
  const sentence = phone.text(/This browser is too old/);
  await expect(phone.field('Email')).toBeVisible();
  await expect(sentence).toBeHidden();
  await phone.context.addInitScript(() => delete window.BroadcastChannel);
  await phone.page.goto(runners.group.inviteUrl);
  await expect(sentence).toBeVisible();
  await expect(phone.text('Sign up and join')).toBeHidden();
  // The app itself cannot start here.
  await phone.page.close();
  phone.faults.length = 0;
});

test('text follows the browser’s size and his own choice, which the phone keeps', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam);
  await phone.openTab('Profile');
  await phone.button(/^Text size/).tap();
  await phone.button('Largest').tap();
  await expect(phone.text('Text size')).toHaveCSS('font-size', '24px');
  await expect.poll(() => phone.stored()).toContain('device:text-size');
  await phone.page.reload();
  await expect(phone.text('Text size')).toHaveCSS('font-size', '24px');
  await setBrowserTextScale(phone.page, 1.5);
  await expect(phone.text('Text size')).toHaveCSS('font-size', '36px');
});

test('a keyboard that lies over the page, as Safari’s does, covers no pinned button', async ({
  runners,
  openPhone,
}) => {
  const phone = await openPhone(runners.sam);
  await openFeed(phone);
  await openSheet(phone, 'Run');
  await phone.field('Note (optional)').focus();
  await phone.page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  const foot = async () => {
    const { y, height } = await phone.button(/^Check in · /).boundingBox();
    return y + height;
  };
  await expect.poll(foot).toBeLessThanOrEqual(500);
});

test('Listen passes over the joke voices that Safari lists first', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam);
  await phone.serveCoffee();
  await phone.page.evaluate(() => {
    const voices = ['speech.synthesis.voice.Bubbles', 'eloquence.en-US.Grandma', 'voice.compact.en-US.Samantha'];
    window.SpeechSynthesisUtterance = class {};
    Object.assign(speechSynthesis, {
      getVoices: () =>
        voices.map((id) => ({ voiceURI: `com.apple.${id}`, lang: 'en-US', localService: true, default: true })),
      speak: ({ voice }) => (window.spokenBy = voice.voiceURI),
    });
  });
  await phone.button('Listen').tap();
  await expect.poll(() => phone.page.evaluate('window.spokenBy')).toContain('Samantha');
});

test('0800 typed as a time is 08:00', async ({ runners, openPhone }) => {
  const phone = await openPhone(runners.sam);
  await phone.openTab('Profile');
  await phone.page.getByLabel('Verse reminder time').pressSequentially('0800');
  await expect.poll(async () => (await runners.sam.get('/me/settings')).body.verseReminderTime).toBe('08:00');
});
