import { launchApp, signUpElsewhere, startWorld } from './support/app';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/verse.png' }));

test('he listens, shares a picture, changes his Bible, and keeps and learns a verse that outlasts a restart', async () => {
  await startWorld();
  const sam = await signUpElsewhere('Sam');
  await sam.api.post('/verse/read', {});
  const app = await launchApp();
  await app.signIn(sam);

  await app.press('Listen');
  const { verse } = (await sam.api.get('/verse/today')).data;
  const speech = require('expo-speech');
  expect(speech.speak.mock.calls.map(([text]) => text)).toEqual([
    'Proverbs 27, verse 17',
    verse.text,
    verse.reflection,
  ]);

  await app.press('Share this verse');
  await app.press('Share picture');
  expect(speech.stop).toHaveBeenCalled();
  await app.waitFor(() =>
    expect(require('expo-sharing').shareAsync).toHaveBeenCalledWith(
      'file:///cache/verse.png',
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
  await app.press('Back');

  await app.press(/Change translation/);
  await app.press(/King James/, 'radio');
  await app.screen.findByRole('button', { name: /KJV. Change translation/ });
  await app.press('Read the whole chapter');
  await app.press(/Boast not thyself/, 'checkbox');
  await app.press('Keep this verse');
  await app.screen.findByText('Verse kept');

  await app.setOnline(false);
  const again = await launchApp();
  await again.press(/^Kept verses/);
  await again.press('Learn Proverbs 27:1 by heart');
  await again.press('Hide more words');
  expect((await again.screen.findByTestId('learned-verse')).props.accessibilityLabel).toMatch(/^Boast .*blank/);
});
