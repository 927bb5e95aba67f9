import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    passwordHash: string;
    displayName: string;
    timezone: string;
    photoKey: string | null;
    revision: Generated<number>;
    suspendedAt: number | null;
    createdAt: number;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    appVersion: string | null;
    createdAt: number;
    lastSeenAt: number;
    /** Identifies the last change of password made with this token: one hash of the old and new passwords together. */
    passwordChangeHash: string | null;
  };
  /** Why a token ended, for the phone that still holds it. It outlasts the account, and then names nobody. */
  endedSessions: { tokenHash: string; userId: string | null; reason: 'deleted' | 'revoked' };
  /** Deleted accounts whose rows are still being erased. */
  erasures: { userId: string; eraseComments: number };
  /** Where he has signed in from. Strangers' guesses elsewhere do not keep him out there. */
  knownNetworks: { userId: string; networkHash: string; lastSeenAt: number };
  /** Phones that he has signed in on. No stranger's guesses keep him out there. */
  knownDevices: { userId: string; keyHash: string; lastSeenAt: number };
  /** A new address that has been sent a code. */
  emailChanges: { userId: string; email: string; codeHash: string; triesLeft: number; expiresAt: number };
  /** An address that he has left, until it has been told. */
  oldAddresses: { id: string; userId: string; email: string; changedAt: number; mailDueAt: number };
  /** The code is made when its mail is sent, and `mailDueAt` is set until then. */
  passwordResets: {
    userId: string;
    requestedAt: number;
    codeHash: string | null;
    triesLeft: number;
    expiresAt: number;
    mailDueAt: number | null;
  };
}
