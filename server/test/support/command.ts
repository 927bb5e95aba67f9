import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const entry = fileURLToPath(new URL('../../../dist/cli.js', import.meta.url));

/** Starts `mens-social ARGS` as a process of its own, with only the given settings. */
export function spawnCommand(env: Record<string, string>, args: string[]) {
  const child = spawn(process.execPath, [entry, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const finished = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));
  return { child, output, finished };
}

/** `runCommand(server.env, 'tickets', 'list')` */
export function runCommand(env: Record<string, string>, ...args: string[]) {
  return spawnCommand(env, args).finished;
}

/** A server in a process of its own, once it has printed its address. */
export async function spawnServer(env: Record<string, string>, command = 'serve') {
  const running = spawnCommand({ PORT: '0', ...env }, [command]);
  const url = await new Promise<string>((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const address = /running at (\S+)/.exec(running.output.stdout)?.[1];
      if (address) resolve(address);
    });
    void running.finished.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (running.child.kill(signal), running.finished);
  return { ...running, url, stop };
}
