import { ensureBrowser } from './browser';
import { buildServer } from './builds';
import { run } from './commands';
import { runSideBySide, STATIC_CHECKS } from './steps';

await Promise.all([buildServer(), ensureBrowser()]);

// Each of these three stages fills the machine. Running them at once would only make tests time out.
await runSideBySide({ 'browser build': 'npm run build:web', ...STATIC_CHECKS });
await runSideBySide({
  'native tests': 'jest --config app/jest.config.js',
  'core, server and store tests': 'vitest run --project "!cluster"',
});
await run('playwright test');

console.log('\nAll passed. The PostgreSQL and S3 suites need those servers installed: run `npm run test:postgres`.');
