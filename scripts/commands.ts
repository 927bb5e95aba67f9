import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const searchPath = [join(root, 'node_modules/.bin'), ...(process.env.PATH ?? '').split(delimiter)];

interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Keeps the output back unless the command fails. */
  quiet?: boolean;
}

/** Runs one of our own command lines, with the installed tools on its path. Rejects if it fails. */
export async function run(command: string, { cwd = root, env, quiet }: RunOptions = {}): Promise<void> {
  const child = spawn(command, {
    cwd,
    shell: true,
    env: { ...process.env, PATH: searchPath.join(delimiter), ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}Failed: ${command}`);
}

/** The first of `names` that is a program on the path or in `alsoIn`. */
export function findProgram(names: string[], alsoIn: string[] = []): string | undefined {
  return names
    .flatMap((name) => [...searchPath, ...alsoIn].map((folder) => join(folder, name)))
    .find((path) => {
      try {
        accessSync(path, constants.X_OK);
        return true;
      } catch {
        return false;
      }
    });
}
