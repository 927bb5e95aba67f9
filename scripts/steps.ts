import { availableParallelism } from 'node:os';
import { run } from './commands';

/** Command lines by name. */
type Steps = Record<string, string>;

/** What can be checked without running the code, slowest first. Each tool keeps its cache in a `.cache` folder. */
export const STATIC_CHECKS: Steps = {
  lint: 'eslint --max-warnings 0 --cache --cache-strategy content --cache-location .cache/eslint .',
  'types of the app': 'tsc -p app',
  'types of the server': 'tsc -p server',
  formatting: 'prettier --check --log-level warn --cache --cache-location .cache/prettier .',
  'dead code': 'knip --cache --cache-location .cache/knip',
  'import directions': 'depcruise core/src server/src app/src',
  'types of the scripts': 'tsc -p .',
  'types of core': 'tsc -p core',
};

/** Runs the steps, one to a core, and prints a line for each, with the output of any that fails. Rejects at the end if one did. */
export async function runSideBySide(steps: Steps): Promise<void> {
  const waiting = Object.entries(steps);
  const failed: string[] = [];

  async function takeSteps(): Promise<void> {
    for (let step = waiting.shift(); step; step = waiting.shift()) {
      const [name, command] = step;
      const began = Date.now();
      const failure = await run(command, { quiet: true }).catch((error: Error) => error);
      console.log(`${failure ? '✗' : '✓'} ${name} (${Math.round((Date.now() - began) / 1000)} s)`);
      if (failure) {
        failed.push(name);
        console.log(`${failure.message}\n`);
      }
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, takeSteps));
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}.`);
}
