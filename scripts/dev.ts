// The server, restarted at each edit, and the browser app with live reload.
// The app talks to the address that it came from, so a proxy puts both behind one.
import { join } from 'node:path';
import { preview } from 'vite';
import { root, run } from './commands';
import { freePort } from './free-port';

const host = '127.0.0.1';
// Not the port of `npm start`, where the browser's service worker would answer with the built app.
const port = Number(process.env.PORT ?? 3001);
const [serverPort, expoPort] = await Promise.all([freePort(), freePort()]);

/** The app's pages, its code and files, and the sockets of live reload. All else is the server's. */
const EXPO_PATHS =
  '^/(app|join|assets|_expo|hot|message|symbolicate|favicon.ico|manifest.webmanifest|icon-.*)?([/?]|$)';

const proxy = await preview({
  configFile: false,
  appType: 'custom',
  logLevel: 'silent',
  preview: {
    host,
    port,
    strictPort: true,
    proxy: {
      [EXPO_PATHS]: { target: `http://localhost:${expoPort}`, ws: true },
      '/': { target: `http://${host}:${serverPort}`, ws: true },
    },
  },
});

const stopping = new AbortController();
const { signal } = stopping;
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => stopping.abort());

console.log(`Open http://${host}:${port}, and not the addresses below. The first load compiles the app.\n`);
try {
  await Promise.race([
    run('tsx watch --clear-screen=false server/src/cli/main.ts serve', {
      env: { HOST: host, PORT: String(serverPort), LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
      signal,
    }),
    run(`expo start --localhost --port ${expoPort}`, {
      cwd: join(root, 'app'),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      signal,
    }),
  ]);
} catch (error) {
  if (!signal.aborted) throw error;
} finally {
  stopping.abort();
  await proxy.close();
}
