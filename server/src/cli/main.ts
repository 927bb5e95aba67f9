import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { errorCode, OperatorError } from '../errors';
import { addAccountCommands } from './accounts';
import { addBackupCommands } from './backup';
import { addBibleCommands } from './bibles';
import { addDbCommands } from './db';
import { addDoctorCommand } from './doctor';
import { ignoreClosedPipes, printable } from './output';
import { addReportCommands } from './reports';
import { addServeCommand } from './serve';
import { addStandInCommand } from './stand-in';
import { addTicketCommands } from './tickets';
import { addVerseCommands } from './verses';

const program = new Command('mens-social')
  .description("The server of Christian Men's Social, and the editor's commands.")
  .version(manifest.version)
  .showHelpAfterError('Add --help to see how it is used.');

for (const addCommands of [
  addServeCommand,
  addStandInCommand,
  addVerseCommands,
  addBibleCommands,
  addTicketCommands,
  addReportCommands,
  addAccountCommands,
  addBackupCommands,
  addDbCommands,
  addDoctorCommand,
])
  addCommands(program);

ignoreClosedPipes();

try {
  await program.parseAsync();
} catch (error) {
  // The system's and the databases' errors have a code, and say enough. Anything else is a bug, and keeps its trace.
  const understood =
    error instanceof OperatorError || (errorCode(error) !== '' && !errorCode(error).startsWith('ERR_'));
  if (!understood || !(error instanceof Error)) throw error;
  console.error(error.message.split('\n').map(printable).join('\n'));
  process.exitCode = 1;
}
