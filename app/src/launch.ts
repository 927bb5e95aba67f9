import { describeError } from './api/errors';
import { claimStorage } from './platform/sole-instance';
import { startClock } from './sync/clock';
import { syncPart } from './sync/pull';
import { recordsPart } from './sync/records-pull';
import { setAccountParts, type AccountPart } from './sync/account-parts';
import { nameWriter } from './sync/writer';
import { accountPart, closeAccount, resumeAccount, useAccount } from './store/accounts/account';
import { loadTextSize } from './store/text-size';
import { migrateStorage } from './migrations/migrate';

/** Opens the signed-in account from storage with these parts, waiting for no request. */
export async function launch(parts: AccountPart[]): Promise<void> {
  setAccountParts([accountPart, recordsPart, ...parts, syncPart]);
  claimStorage(() => {
    void closeAccount('loading');
    useAccount.setState({ problem: 'The app is open in another tab. Tap to use it here.' });
  });
  try {
    await Promise.all([migrateStorage(), startClock(), loadTextSize()]);
    await nameWriter();
    await resumeAccount();
  } catch (error) {
    useAccount.setState({ problem: describeError(error, 'starting') });
  }
}
