import { defineConfig } from 'vitest/config';

const patient = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: ['server/test/cluster/**'],
          ...patient,
        },
      },
      { test: { name: 'cluster', include: ['server/test/cluster/**/*.test.ts'], ...patient } },
      { test: { name: 'stores', include: ['app/test/stores/**/*.test.ts'], ...patient } },
    ],
  },
});
