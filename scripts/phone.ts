import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { buildServer } from './builds';
import { root, run } from './commands';

const port = process.env.PORT ?? '3000';

await buildServer();
const server = spawn(process.execPath, [join(root, 'dist/cli.js'), 'serve'], {
  env: { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env, PORT: port },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.once('exit', (code) => process.exit(code ?? 1));
server.stdout.pipe(process.stdout);
// Expo starts only once the server has, so a busy port or a bad setting is the last thing on the screen.
await once(server.stdout, 'data');

try {
  await run(`expo start ${process.argv.slice(2).join(' ')}`, {
    cwd: join(root, 'app'),
    env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: port },
  });
} finally {
  server.kill();
}
