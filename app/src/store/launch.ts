import { describeError } from '../api/errors';
import { claimStorage } from '../platform/sole-instance';
import { startClock } from '../sync/clock';
import { syncPart } from '../sync/pull';
import { setAccountParts, type AccountPart } from '../sync/session';
import { accountPart, closeAccount, resumeAccount, useAccount } from './account';
import { migrateStorage } from './migrate';

/** Opens the signed-in account from storage with these parts, waiting for no request. */
export async function launch(parts: AccountPart[]): Promise<void> {
  setAccountParts([accountPart, ...parts, syncPart]);
  claimStorage(() => {
    void closeAccount('loading');
    useAccount.setState({ problem: 'The app is open in another tab. Tap to use it here.' });
  });
  try {
    await Promise.all([migrateStorage(), startClock()]);
    await resumeAccount();
  } catch (error) {
    useAccount.setState({ problem: describeError(error, 'starting') });
  }
}
