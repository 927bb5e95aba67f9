import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 60_000, hookTimeout: 60_000 };
const withCommand = { ...patient, globalSetup: 'server/test/support/build.ts' };
/** Server tests that `npm run check` leaves out. */
const SLOW = ['server/test/{crashes,malformed-input}.test.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: ['server/test/cluster/**', ...SLOW],
          // Each file starts servers of its own, so a worker may load the server's code once for all of them.
          isolate: false,
          ...withCommand,
        },
      },
      { test: { name: 'slow', include: SLOW, ...withCommand } },
      { test: { name: 'cluster', include: ['server/test/cluster/**/*.test.ts'], ...withCommand } },
      { test: { name: 'build', include: ['app/test/build/*.test.ts'], ...patient } },
      {
        resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
        test: { name: 'stores', include: ['app/test/stores/**/*.test.ts'], ...patient },
      },
    ],
  },
});
