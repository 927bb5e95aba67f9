import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { root, run } from './commands';
import { writeWebFonts } from './web-fonts';

export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `make` unless `output` was already made from these very inputs. */
async function whenStale(output: string, inputs: string[], make: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...inputs, 'core/src', 'package-lock.json', 'scripts/builds.ts'].flatMap((input) =>
    filesUnder(join(root, input)),
  )) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = join(root, '.cache', `${output}.stamp`);
  if (existsSync(join(root, 'dist', output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  for (const folder of ['.cache', 'dist']) mkdirSync(join(root, folder), { recursive: true });
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, digest);
}

/** The `mens-social` command, with its dependencies left to npm. It is split so that only `serve` loads the server. */
export function buildServer(): Promise<void> {
  return whenStale(
    'cli.js',
    ['server/src', 'server/content', 'package.json', 'scripts/bin.mjs', 'scripts/node-version.mjs'],
    async () => {
      const { build } = await import('esbuild');
      const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')) as { dependencies: object };
      rmSync(join(root, 'dist/parts'), { recursive: true, force: true });
      await build({
        absWorkingDir: root,
        entryPoints: { cli: 'scripts/bin.mjs' },
        outdir: 'dist',
        splitting: true,
        chunkNames: 'parts/[name]-[hash]',
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        external: Object.keys(dependencies),
      });
    },
  );
}

/** Exports the app for one platform and returns the folder that holds it. */
export async function exportApp(platform: 'web' | 'ios' | 'android'): Promise<string> {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
  // As in a store build, Hermes then writes its debugging tables to the map and not into the bundle.
  const maps = platform === 'web' ? '' : '--source-maps';
  await run(`expo export --platform ${platform} --output-dir dist/${platform} ${bytecode} ${maps}`, {
    cwd: join(root, 'app'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    quiet: true,
  });
  return join(root, 'app/dist', platform);
}

async function precompress(file: string): Promise<void> {
  const content = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  const [brotli, gzipped] = await Promise.all([
    promisify(brotliCompress)(content, { params }),
    promisify(gzip)(content),
  ]);
  writeFileSync(`${file}.br`, brotli);
  writeFileSync(`${file}.gz`, gzipped);
}

/** The worker keeps the files of this build and answers for the app's own addresses. All else goes past it. */
export async function addServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    // Offline, other alphabets are drawn in the system's font.
    globPatterns: ['**/*.{html,js,css,png,ico,webmanifest}', 'fonts/files/*-latin-[0-9]*'],
    // These names change with their content, so the worker can take the copy that the page has just fetched.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10e6,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(app|join)?([/?]|$)/],
    // A page loads all its code as it starts, so an open one needs nothing more from the release before.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ['notification-taps.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

export function buildWeb(): Promise<void> {
  // The fonts are written by the build itself.
  const published = readdirSync(join(root, 'app/public')).flatMap((name) => (name === 'fonts' ? [] : `public/${name}`));
  const inputs = [
    'src',
    'assets',
    'index.ts',
    'App.tsx',
    'app.json',
    'babel.config.js',
    'metro.config.js',
    ...published,
  ];
  return whenStale('web', [...inputs.map((input) => `app/${input}`), 'scripts/web-fonts.ts'], async () => {
    console.error('Building the browser app.');
    writeWebFonts();
    const exported = await exportApp('web');
    await addServiceWorker(exported);
    await Promise.all(
      filesUnder(exported)
        .filter((file) => /\.(js|css)$/.test(file))
        .map(precompress),
    );
    rmSync(join(root, 'dist/web'), { recursive: true, force: true });
    renameSync(exported, join(root, 'dist/web'));
  });
}

/** Hands this process over to the built command, so signals and the exit code are the command's own. */
export async function becomeCommand(...args: string[]): Promise<void> {
  process.argv.splice(2, 0, ...args);
  await import(new URL('../dist/cli.js', import.meta.url).href);
}
