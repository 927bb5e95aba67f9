import { SIGNED_OUT_BECAUSE } from '@mens-social/core/accounts/session-end';
import type { SessionEnd } from '@mens-social/core/accounts/session-end';
import { INVALID_CURSOR } from '@mens-social/core/wire';

/** A request that the server declines. The message is shown to the member as it stands. */
export class RefusalError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Further fields of the answer. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** For what is missing and for what he may not see, which must look the same: `notFound('That note')`. */
export function notFound(what: string): RefusalError {
  return new RefusalError(404, 'not_found', `${what} was not found.`);
}

export function invalid(message: string): RefusalError {
  return new RefusalError(400, 'invalid', message);
}

export function invalidCursor(): RefusalError {
  return invalid(INVALID_CURSOR);
}

export function forbidden(message: string): RefusalError {
  return new RefusalError(403, 'forbidden', message);
}

export function idTaken(): RefusalError {
  return new RefusalError(409, 'id_taken', 'That id is already in use.');
}

export function overLimit(message: string): RefusalError {
  return new RefusalError(409, 'limit_reached', message);
}

/** The app answers this by returning to Welcome. */
export function signedOut(reason: SessionEnd = 'unknown'): RefusalError {
  return new RefusalError(401, 'unauthorized', SIGNED_OUT_BECAUSE[reason], { reason });
}

/** A mistake in a setting or command, which the command line prints as its message alone. */
export class OperatorError extends Error {}

/** The `code` that Node and the database drivers put on their errors. */
export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
