import { runSideBySide, STATIC_CHECKS } from './steps';

await runSideBySide({ 'quick tests': 'vitest run --project core --project server', ...STATIC_CHECKS });
