import type { Command } from 'commander';
import { listAccounts, PLAIN_NAME, requireAccount, resetName } from '../accounts/directory';
import { OperatorError } from '../errors';
import { printLine, printTable, type OutputOptions } from './output';
import { withContext } from './with-context';

export function addAccountCommands(program: Command): void {
  const accounts = program.command('accounts').description('find a member, reset his name or erase his account');

  accounts
    .command('list')
    .description('list the accounts, oldest first')
    .argument('[text...]', 'only those with this in their name or address')
    .option('--json', 'print JSON')
    .action(async (words: string[], { json }: OutputOptions) =>
      printTable(
        await withContext(({ db }) => listAccounts(db, words.join(' '))),
        {
          Name: ({ displayName }) => displayName,
          Email: ({ email }) => email,
          Joined: ({ createdAt }) => createdAt.slice(0, 10),
          Suspended: ({ suspended }) => (suspended ? 'yes' : ''),
        },
        { json, empty: 'No account was found.' },
      ),
    );

  accounts
    .command('reset-name')
    .description(`replace an offensive display name with "${PLAIN_NAME}"; he is told, and can choose another`)
    .argument('<email>', 'the address that he signs in with')
    .action(async (email: string) => {
      await withContext((ctx) => resetName(ctx, email));
      printLine(`${email} is now shown as "${PLAIN_NAME}". To keep him out, use "suspend".`);
    });

  accounts
    .command('delete')
    .description('erase an account, as its owner can in the app')
    .argument('<email>', 'the address that he signs in with')
    .option('--erase-comments', 'erase his comments too, instead of leaving them under "Deleted user"')
    .option('--yes', 'do it; without this, only say whose account it is')
    .action((email: string, options: { eraseComments?: true; yes?: true }) =>
      withContext(async (ctx) => {
        const user = await requireAccount(ctx.db, email);
        if (!options.yes)
          throw new OperatorError(`That is the account of ${user.displayName}. Add --yes to erase it for good.`);
        // Loaded here, so that the other commands start without the whole server.
        const [{ PERSONAL_DATA }, { closeAccount, finishErasures }] = await Promise.all([
          import('../server'),
          import('../accounts/erase'),
        ]);
        await ctx.write((trx) =>
          closeAccount(ctx, trx, PERSONAL_DATA, { userId: user.id, eraseComments: !!options.eraseComments }),
        );
        await finishErasures(ctx, PERSONAL_DATA);
        printLine(`The account of ${user.displayName} is erased.`);
      }),
    );
}
