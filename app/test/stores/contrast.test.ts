import { describe, expect, test } from 'vitest';
import { avatarColors, colors } from '@/theme/colors';
import { skies } from '@/theme/skies';

const channels = (color: string) =>
  color.startsWith('#') ? color.match(/\w\w/g).map((pair) => parseInt(pair, 16)) : color.match(/[\d.]+/g).map(Number);

/** WCAG's relative luminance of colours laid over one another, the lowest first. */
function luminance(...layers: string[]) {
  const [red, green, blue] = layers
    .map(channels)
    .reduce((below, [r, g, b, opacity = 1]) =>
      [r, g, b].map((value, at) => value * opacity + below[at] * (1 - opacity)),
    )
    .map((value) => (value <= 10 ? value / 3294 : ((value / 255 + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const contrast = (ink: string, ...ground: string[]) => (luminance(ink) + 0.05) / (luminance(...ground) + 0.05);

describe.each(Object.entries(skies))('under the %s sky', (_name, sky) => {
  test.each(['text', 'secondary', 'muted', 'gold', 'error'])('%s is legible on inner screens and cards', (ink) => {
    for (const cover of [colors.veil, colors.card, colors.feature]) {
      expect(contrast(colors[ink], sky.heart, cover)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('headings are legible anywhere on the open sky, and gold and secondary text outside the sun’s heart', () => {
    expect(contrast(colors.text, sky.heart)).toBeGreaterThanOrEqual(4.5);
    for (const ground of [sky.glow, sky.horizon, ...sky.ridges]) {
      expect(Math.min(contrast(colors.gold, ground), contrast(colors.secondary, ground))).toBeGreaterThanOrEqual(4.5);
    }
  });
});

test.each(avatarColors)('initials are legible on %s', (ground) => {
  expect(contrast(colors.text, ground)).toBeGreaterThanOrEqual(4.5);
});
