import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fonts } from '../app/src/theme/fonts';
import { root } from './commands';

const FACES: Record<keyof typeof fonts, [typeface: string, style: string]> = {
  regular: ['inter', '400'],
  medium: ['inter', '500'],
  semibold: ['inter', '600'],
  bold: ['inter', '700'],
  serif: ['playfair-display', '700'],
  serifRegular: ['playfair-display', '400'],
  serifItalic: ['playfair-display', '700-italic'],
};

/** Puts the fonts in the app's public folder, under its family names. A browser fetches only the alphabets that it draws. */
export function writeWebFonts(): void {
  const folder = join(root, 'app/public/fonts');
  mkdirSync(join(folder, 'files'), { recursive: true });
  const rules = Object.entries(FACES).map(([name, [typeface, style]]) => {
    const source = join(root, 'node_modules/@fontsource', typeface);
    const css = readFileSync(join(source, `${style}.css`), 'utf8');
    for (const [file] of css.matchAll(/files\/[\w-]+\.woff2/g)) copyFileSync(join(source, file), join(folder, file));
    // The family's name alone chooses a face, as on a phone. WebKit would pass over one declared as italic.
    return css
      .replace(/font-(style|weight): .+;/g, '')
      .replace(/font-family: .+;/g, `font-family: '${fonts[name as keyof typeof fonts]}';`);
  });
  writeFileSync(join(folder, 'fonts.css'), rules.join('\n'));
}
