import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { buildWeb, exportApp, filesUnder } from './builds';
import { root } from './commands';

const PHONE_LIMIT_MB = 6.5;
const BROWSER_LIMIT_MB = 1;

function check(name: string, folder: string, code: RegExp, limit: number): void {
  const files = filesUnder(folder).filter((file) => code.test(file));
  const size = files.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6;
  console.log(`${name}: ${size.toFixed(2)} MB of code, ${size > limit ? 'over' : 'within'} the limit of ${limit} MB`);
  if (size > limit) process.exitCode = 1;
}

// Exporting for the phones also catches imports that only the browser accepts.
for (const platform of ['ios', 'android'] as const)
  check(platform, await exportApp(platform), /\.(hbc|js)$/, PHONE_LIMIT_MB);

await buildWeb();
check('browser, with Brotli', join(root, 'dist/web'), /\.js\.br$/, BROWSER_LIMIT_MB);

// One such construct, ours or a library's, would stop a whole script from loading on iOS 15.4.
const NEWER_SYNTAX = /\(\?<[=!]|\bstatic\s*\{/;
for (const file of filesUnder(join(root, 'dist/web')).filter((name) => name.endsWith('.js'))) {
  if (NEWER_SYNTAX.test(readFileSync(file, 'utf8')))
    throw new Error(`${file} has a regular expression with lookbehind or a static block, which need iOS 16.4.`);
}
