import { errorCode, OperatorError } from './errors';

/** SQLite reports IOERR_SHMSIZE, "disk I/O error", when it has no room for the small file that it makes on opening. */
const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_SHMSIZE)$/;
const NO_ROOM_IN_POSTGRES = '53100';

export const isDiskFull = (error: unknown): boolean =>
  NO_ROOM.test(errorCode(error)) || errorCode(error) === NO_ROOM_IN_POSTGRES;

export const diskIsFull = (holding: string): string => `The disk that holds ${holding} is full.`;

/** Turns the error of a full disk into a sentence that names it, and returns any other error as it is. */
export function explainFullDisk(error: unknown, folder: string): unknown {
  if (!isDiskFull(error)) return error;
  const holding = errorCode(error) === NO_ROOM_IN_POSTGRES ? 'the PostgreSQL database' : folder;
  return new OperatorError(`${diskIsFull(holding)} Free some space there, and try again.`, { cause: error });
}

/** Waits for work that writes to `folder`, and explains a full disk if that is why it fails. */
export const namingFullDisk = <Result>(folder: string, work: Promise<Result>): Promise<Result> =>
  work.catch((error: unknown) => Promise.reject(explainFullDisk(error, folder)));
