// The server, restarted at each edit, and the browser app with live reload.
// The app talks to the address that it came from, so a proxy puts both behind one.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { preview } from 'vite';
import { root } from './commands';
import { freePort } from './free-port';
import { writeWebFonts } from './web-fonts';

writeWebFonts();

const host = '127.0.0.1';
// Not the port of `npm start`, where the browser's service worker would answer with the built app.
const port = Number(process.env.PORT ?? 3001);
const [serverPort, expoPort] = await Promise.all([freePort(), freePort()]);

/** The app's pages, its code and files, and the sockets of live reload. All else is the server's. */
const EXPO_PATHS =
  '^/(app|join|assets|fonts|browser-check.js|_expo|hot|message|symbolicate|favicon.ico|manifest.webmanifest|icon-.*)?([/?]|$)';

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

console.log(`Open http://${host}:${port}, and not the addresses below. The first load compiles the app.\n`);

/** Starts a tool with no shell in between, so that a signal reaches it. */
function start(tool: string, args: string[], cwd: string, env: Record<string, string>): ChildProcess {
  const program = createRequire(import.meta.url).resolve(tool);
  return spawn(process.execPath, [program, ...args], { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
}

const tools = [
  start('tsx/cli', ['watch', '--clear-screen=false', 'server/src/cli/main.ts', 'serve'], root, {
    HOST: host,
    PORT: String(serverPort),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  }),
  start('expo/bin/cli', ['start', '--localhost', '--port', String(expoPort)], join(root, 'app'), {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  }),
];

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), ...tools.map((tool) => once(tool, 'exit'))]);
for (const tool of tools) tool.kill();
await proxy.close();
