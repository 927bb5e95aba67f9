import { buildWeb } from './builds';
import { findProgram, run } from './commands';

if (!['WebKitWebDriver', 'xvfb-run', 'xauth', 'xdotool'].every((program) => findProgram([program])))
  throw new Error('The WebKit tests need Debian’s packages webkit2gtk-driver, xvfb, xauth and xdotool.');

await buildWeb();
await run('xvfb-run --auto-servernum playwright test --config e2e/webkit');
