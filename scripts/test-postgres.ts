import { buildServer } from './builds';
import { findProgram, run } from './commands';
import { startPostgres } from './postgres';

const weed = process.env.WEED_BIN ?? findProgram(['weed']);
if (!weed) throw new Error('The S3 tests need SeaweedFS. Install it, or set WEED_BIN to its `weed` program.');

await buildServer();
const postgres = await startPostgres();
try {
  const env = { TEST_DATABASE_URL: postgres.url, WEED_BIN: weed };
  await run('vitest run --project server --project slow --project cluster', { env });
  await run('vitest run --project stores restore nothing-lost', { env });
} finally {
  await postgres.remove();
}
