import { chmodSync, existsSync, statSync, writeFileSync } from 'node:fs';

/** Takes away what other accounts on this machine may do with each of these that exists. Only its owner can. */
export function makePrivate(...paths: string[]): void {
  for (const path of paths) {
    const found = statSync(path, { throwIfNoEntry: false });
    if (found && found.uid === process.getuid?.() && found.mode & 0o077) chmodSync(path, found.mode & 0o7700);
  }
}

/** SQLite makes a file that everyone can read, unless it finds one, whose rights it then gives to its journal too. */
export function createPrivateFile(path: string): void {
  // Closing a file drops every lock that this process has on it, so one that exists is not opened.
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
}
