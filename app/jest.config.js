const path = require('node:path');

// A zone with clock changes, whatever the machine's own.
process.env.TZ = 'Europe/Berlin';

// Each launch loads Testing Library afresh inside a test, where it may not add hooks; the harness cleans up itself.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const modules = path.join(__dirname, '../node_modules');

function underPreset(platform, testFiles) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: [`<rootDir>/test/native/${testFiles}.test.tsx`],
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/device.ts'],
    // The network libraries run their Node builds, so that requests reach a real server.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^axios$': `${modules}/axios/dist/node/axios.cjs`,
      '^ws$': `${modules}/ws/index.js`,
      // Their source, which is what Metro bundles for phones.
      '^@gorhom/bottom-sheet$': `${modules}/@gorhom/bottom-sheet/src/index.ts`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${modules}/react-native-gesture-handler/src/components/ReanimatedSwipeable`,
      '^uuid$': `${modules}/uuid/dist/cjs/index.js`,
      '^lucide-react-native/icons/(.*)$': `${modules}/lucide-react-native/dist/cjs/icons/$1.js`,
    },
    transformIgnorePatterns: [
      preset.transformIgnorePatterns[0].replace('(.pnpm|', '(.pnpm|@shopify/flash-list|@gorhom|'),
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

// The first test of a run also waits for Babel to compile the whole app.
// Libraries of a killed launch leave timers behind, which would keep Jest from ending.
module.exports = {
  forceExit: true,
  // Android runs the daily loop, and the files whose code differs between the platforms.
  projects: [underPreset('ios', '*'), underPreset('android', '{daily-loop,device,permissions}')],
  testTimeout: 400_000,
  maxWorkers: 2,
};
