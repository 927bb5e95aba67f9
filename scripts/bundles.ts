import { statSync } from 'node:fs';
import { exportApp, filesUnder } from './builds';

// Exporting for the phones catches imports that only the browser accepts.
for (const platform of ['ios', 'android'] as const) {
  const code = filesUnder(await exportApp(platform)).filter((file) => /\.(hbc|js)$/.test(file));
  const bytes = code.reduce((sum, file) => sum + statSync(file).size, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of code`);
}
