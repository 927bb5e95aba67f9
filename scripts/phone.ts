import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { buildServer } from './builds';
import { EXPO_ENV, root, run } from './commands';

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
    // Expo Go on an iPhone wants a signed-in CLI, which takes EXPO_OFFLINE=0.
    env: { ...EXPO_ENV, ...process.env, EXPO_PUBLIC_API_PORT: port },
  });
} finally {
  server.kill();
}
