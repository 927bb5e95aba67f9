import { ensureBrowser } from './browser';
import { buildServer, buildWeb } from './builds';
import { run } from './commands';

await Promise.all([buildServer(), buildWeb(), ensureBrowser()]);

for (const command of [
  'prettier --check --log-level warn .',
  'eslint --max-warnings 0 .',
  'depcruise core/src server/src app/src',
  'knip',
  ...['core', 'server', 'app', '.'].map((project) => `tsc -p ${project}`),
  'vitest run --project core --project server --project stores --project build',
  'jest --config app/jest.config.js',
  'playwright test',
]) {
  console.log(`\n> ${command}`);
  await run(command);
}

console.log('\nAll passed. The PostgreSQL and S3 suites need those servers installed: run `npm run test:postgres`.');
