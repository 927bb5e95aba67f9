import { describeError } from './api/errors';
import { claimStorage } from './platform/sole-instance';
import { closeAccount, resumeAccount, useAccount } from './store/account';
import { startClock } from './sync/clock';
import { checkStorageFormat } from './sync/disk';

let started: Promise<void> | undefined;

async function start(): Promise<void> {
  claimStorage(() => {
    void closeAccount('loading');
    useAccount.setState({ problem: 'The app is open in another tab. Tap to use it here.' });
  });
  try {
    await Promise.all([checkStorageFormat(), startClock()]);
    await resumeAccount();
  } catch (error) {
    useAccount.setState({ problem: describeError(error) });
  }
}

/** Opens the signed-in account from storage, waiting for no request. Calling it again changes nothing. */
export const startApp = (): Promise<void> => (started ??= start());
