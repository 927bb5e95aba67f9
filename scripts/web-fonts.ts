import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './commands';

/** By the family names of `app/src/theme/fonts.web.ts`. */
const FACES: Record<string, [typeface: string, style: string]> = {
  'Inter-Regular': ['inter', '400'],
  'Inter-Medium': ['inter', '500'],
  'Inter-SemiBold': ['inter', '600'],
  'Inter-Bold': ['inter', '700'],
  'PlayfairDisplay-Bold': ['playfair-display', '700'],
  'PlayfairDisplay-Regular': ['playfair-display', '400'],
  'PlayfairDisplay-BoldItalic': ['playfair-display', '700-italic'],
};

/** Puts the fonts in the app's public folder, under its family names. A browser fetches only the alphabets that it draws. */
export function writeWebFonts(): void {
  const folder = join(root, 'app/public/fonts');
  mkdirSync(join(folder, 'files'), { recursive: true });
  const rules = Object.entries(FACES).map(([family, [typeface, style]]) => {
    const source = join(root, 'node_modules/@fontsource', typeface);
    const css = readFileSync(join(source, `${style}.css`), 'utf8');
    for (const [file] of css.matchAll(/files\/[\w-]+\.woff2/g)) copyFileSync(join(source, file), join(folder, file));
    // The family's name alone chooses a face, as on a phone. WebKit would pass over one declared as italic.
    return css.replace(/font-(style|weight): .+;/g, '').replace(/font-family: .+;/g, `font-family: '${family}';`);
  });
  writeFileSync(join(folder, 'fonts.css'), rules.join('\n'));
}
