import { join, resolve } from 'node:path';
import { countOf } from '@mens-social/core/text';
import type { Command } from 'commander';
import { backUp } from '../backup/back-up';
import type { BackupSummary } from '../backup/format';
import { restore } from '../backup/restore';
import { OperatorError } from '../errors';
import { commandLog } from '../log';
import { readSettings } from '../settings';
import type { Settings } from '../settings';
import { printLine } from './output';

function embeddedSettings(): Settings {
  const settings = readSettings(process.env);
  if (settings.databaseUrl)
    throw new OperatorError(
      'This command is for the embedded database. With DATABASE_URL set, use pg_dump and pg_restore.',
    );
  return settings;
}

function report(done: string, { accounts, photos, missingPhotos }: BackupSummary, folder: string): void {
  printLine(`${done} ${countOf(accounts, 'account')} and ${countOf(photos, 'photo')} to ${folder}`);
  if (missingPhotos.length > 0)
    throw new OperatorError(
      `The files of ${countOf(missingPhotos.length, 'photo')} could not be found, such as ${missingPhotos[0]}.`,
    );
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the embedded database and the photos into a new folder; the server can keep running')
    .argument('[folder]', 'where to (default: a dated folder in DATA_DIR/backups)')
    .action(async (given: string | undefined) => {
      const settings = embeddedSettings();
      const folder = resolve(
        given ?? join(settings.dataDir, 'backups', new Date().toISOString().replace(/:|\.\d+/g, '')),
      );
      report('Backed up', await backUp(settings, folder), folder);
    });

  program
    .command('restore')
    .description('bring a backup into DATA_DIR, which must not hold a database')
    .argument('<folder>', 'a folder that `backup` made')
    .action(async (folder: string) => {
      const settings = embeddedSettings();
      report('Restored', await restore(settings, resolve(folder), commandLog), settings.dataDir);
    });
}
