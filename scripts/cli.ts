import { resolve } from 'node:path';
import { becomeCommand, buildServer } from './builds';

await buildServer();

// npm runs this in the project's root, which is where the settings' folders are. A path that he typed starts where he stands.
const { env } = process;
env.DATA_DIR = resolve(env.DATA_DIR?.trim() || 'data');
if (env.PHOTO_DIR?.trim()) env.PHOTO_DIR = resolve(env.PHOTO_DIR.trim());
process.chdir(env.INIT_CWD ?? '.');

await becomeCommand();
