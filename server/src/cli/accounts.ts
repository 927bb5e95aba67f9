import type { Command } from 'commander';
import { OperatorError } from '../errors';
import { findUserByEmail } from '../users/queries';
import { printable } from './output';
import { withContext } from './with-context';

export function addAccountCommands(program: Command): void {
  program
    .command('accounts')
    .description("act on a member's request")
    .command('delete')
    .description('erase an account, as its owner can in the app')
    .argument('<email>', 'the address that he signs in with')
    .option('--erase-comments', 'erase his comments too, instead of leaving them under "Deleted user"')
    .option('--yes', 'do it; without this, only say whose account it is')
    .action((email: string, options: { eraseComments?: true; yes?: true }) =>
      withContext(async (ctx) => {
        const user = await findUserByEmail(ctx.db, email.trim().toLowerCase());
        if (!user) throw new OperatorError(`No account has the email ${email}.`);
        if (!options.yes)
          throw new OperatorError(`That is the account of ${user.displayName}. Add --yes to erase it for good.`);
        // Loaded here, so that the other commands start without the whole server.
        const [{ PERSONAL_DATA }, { closeAccount, finishErasures }] = await Promise.all([
          import('../server'),
          import('../accounts/erase'),
        ]);
        await ctx.write((trx) => closeAccount(ctx, trx, user.id, options.eraseComments));
        await finishErasures(ctx, PERSONAL_DATA);
        console.log(`The account of ${printable(user.displayName)} is erased.`);
      }),
    );
}
