import { toInstant } from '@mens-social/core/wire';
import type { Command } from 'commander';
import { tellOfRestore } from '../backup/tell-of-restore';
import { copyToPostgres } from '../db/copy';
import { OperatorError } from '../errors';
import { commandLog } from '../log';
import { readSettings } from '../settings';
import { printLine, printTable } from './output';
import type { OutputOptions } from './output';
import { withContext } from './with-context';

export function addDbCommands(program: Command): void {
  const db = program.command('db').description('move the database, or mark it as restored');
  db.command('restored')
    .description('after restoring with other tools, such as pg_restore: have phones send again what the backup lacks')
    .action(async () => {
      const wentBackTo = await withContext(tellOfRestore);
      printLine(`Marked as restored to ${toInstant(wentBackTo)}. Phones will send what it lacks, and admins are told.`);
    });
  db.command('copy')
    .description('copy the SQLite database in DATA_DIR into an empty PostgreSQL database; stop the server first')
    .argument('[url]', 'the PostgreSQL database (default: DATABASE_URL)')
    .option('--json', 'print JSON')
    .action(async (url: string | undefined, options: OutputOptions) => {
      const settings = readSettings({ ...process.env, DATABASE_URL: url ?? process.env.DATABASE_URL });
      if (!settings.databaseUrl) throw new OperatorError('Name the PostgreSQL database, or set DATABASE_URL.');
      const counts = await copyToPostgres(settings, settings.databaseUrl, commandLog);
      printTable(counts, { Table: ({ table }) => table, Rows: ({ rows }) => rows }, options);
      if (!options.json)
        printLine('Every count matches. Start the server with DATABASE_URL set; photos stay where they are.');
    });
}
