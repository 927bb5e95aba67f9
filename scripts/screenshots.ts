import { ensureBrowser } from './browser';
import { buildWeb } from './builds';
import { run } from './commands';

await Promise.all([buildWeb(), ensureBrowser()]);
await run('playwright test --config docs/screenshots');
