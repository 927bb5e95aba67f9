import { countOf } from '@mens-social/core/text';
import type { Command } from 'commander';
import type { Check, Finding } from '../doctor/finding';
import { checkMail, checkPublicAddress } from '../doctor/network';
import { checkSettings } from '../doctor/settings';
import { checkBackup, checkDatabase, checkFreeSpace } from '../doctor/storage';
import { OperatorError } from '../errors';
import { readSettings } from '../settings';
import { printLine } from './output';

const CHECKS: Record<string, Check> = {
  Settings: checkSettings,
  Database: checkDatabase,
  'Free space': checkFreeSpace,
  Mail: checkMail,
  'Public address': checkPublicAddress,
  Backup: checkBackup,
};

const couldNotCheck = (error: unknown): Finding[] => [
  {
    saw: error instanceof Error ? error.message : String(error),
    remedy: "Check that the disk has room, and that this runs with the server's account and settings.",
  },
];

export function addDoctorCommand(program: Command): void {
  program
    .command('doctor')
    .description('check the settings, database, free space, mail, public address and last backup')
    .action(async () => {
      const settings = readSettings(process.env);
      let problems = 0;
      for (const [name, check] of Object.entries(CHECKS))
        for (const { saw, remedy } of await Promise.resolve(check(settings)).catch(couldNotCheck)) {
          printLine(`${remedy ? 'WRONG' : 'ok   '}  ${name}: ${saw}`);
          if (!remedy) continue;
          printLine(`       ${remedy}`);
          problems += 1;
        }
      if (problems > 0) throw new OperatorError(`Found ${countOf(problems, 'problem')}.`);
      printLine('All is well.');
    });
}
