// Renders the app's icons from mark.svg. Run `npx tsx app/assets/render.ts` after changing the mark.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { colors } from '@/theme/colors';

const mark = readFileSync(join(__dirname, 'mark.svg'), 'utf8');

const DAWN = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${colors.ground}" /><stop offset="1" stop-color="${colors.violetDeep}" />
  </linearGradient>
  <radialGradient id="glow" cy="1.05" r="0.7">
    <stop stop-color="${colors.amber}" stop-opacity="0.5" /><stop offset="1" stop-color="${colors.amber}" stop-opacity="0" />
  </radialGradient>
  <rect width="100" height="100" fill="url(#sky)" /><rect width="100" height="100" fill="url(#glow)" />`;

const DISC = `<circle cx="50" cy="50" r="50" fill="${colors.gold}" />`;

/** `share` is the mark's part of the side. Android's launchers crop an adaptive icon to a circle of 61%. */
const IMAGES = [
  { name: 'icon', side: 1024, share: 72, ink: colors.gold, ground: DAWN },
  { name: '../public/icon-192', side: 192, share: 72, ink: colors.gold, ground: DAWN },
  { name: '../public/icon-512', side: 512, share: 72, ink: colors.gold, ground: DAWN },
  { name: '../public/icon-maskable', side: 512, share: 60, ink: colors.gold, ground: DAWN },
  { name: 'adaptive-icon', side: 1024, share: 56, ink: colors.gold },
  { name: 'splash', side: 512, share: 66, ink: colors.gold },
  { name: 'notification-icon', side: 96, share: 100, ink: colors.white },
  { name: 'favicon', side: 64, share: 78, ink: colors.onGold, ground: DISC },
];

for (const { name, side, share, ink, ground = '' } of IMAGES) {
  const margin = (100 - share) / 2;
  const placed = mark.replace('<svg', `<svg x="${margin}" y="${margin}" width="${share}" height="${share}"`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100" color="${ink}">${ground}${placed}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  void (name === 'icon' ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(join(__dirname, `${name}.png`));
}
