import { resolve } from 'node:path';
import { countOf } from '@mens-social/core/text';
import { InvalidArgumentError, type Command } from 'commander';
import { backUp } from '../backup/back-up';
import { addDatedBackup, datedFolder } from '../backup/dated';
import type { BackupSummary } from '../backup/format';
import { restore } from '../backup/restore';
import { OperatorError } from '../errors';
import { namingFullDisk } from '../full-disk';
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

function countArgument(written: string): number {
  if (!/^[1-9]\d*$/.test(written)) throw new InvalidArgumentError('Give a whole number, 1 or more.');
  return Number(written);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('copy the embedded database and the photos into a new folder; the server can keep running')
    .argument('[folder]', 'where to (default: a dated folder in BACKUP_DIR)')
    .option(
      '--keep <count>',
      'add a dated backup to the folder, sharing photos, and keep only the newest',
      countArgument,
    )
    .action(async (given: string | undefined, { keep }: { keep?: number }) => {
      const settings = embeddedSettings();
      if (keep) {
        const parent = resolve(given ?? settings.backupDir);
        const { folder, summary } = await namingFullDisk(parent, addDatedBackup(settings, parent, keep));
        return report('Backed up', summary, folder);
      }
      const folder = resolve(given ?? datedFolder(settings.backupDir));
      report('Backed up', await namingFullDisk(folder, backUp(settings, folder)), folder);
    });

  program
    .command('restore')
    .description('bring a backup into DATA_DIR, which must not hold a database')
    .argument('<folder>', 'a folder that `backup` made')
    .action(async (folder: string) => {
      const settings = embeddedSettings();
      const summary = await namingFullDisk(settings.dataDir, restore(settings, resolve(folder), commandLog));
      report('Restored', summary, settings.dataDir);
    });
}
