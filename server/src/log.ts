import type { FastifyLoggerOptions } from 'fastify';
import { errorCode } from './errors';

type Level = (details: object, message: string) => void;

/** Log ids and counts, and an error as `{ err }`. Never an address, a token or anything that a member wrote. */
export type Log = Record<'info' | 'warn' | 'error', Level>;

export interface LogSink {
  write(line: string): void;
}

/** Drops a line that it cannot write. The logger's own output hangs the server when its disk is full. */
const standardOutput = (): LogSink => process.stdout.on('error', () => {});

export function logOptions(level: string, stream = standardOutput()): FastifyLoggerOptions {
  return {
    level,
    stream,
    serializers: {
      // Other fields of a driver's error quote the row, and a URL can hold an invite code or a search.
      err: (error) => ({ type: error.name, code: errorCode(error), message: error.message, stack: error.stack ?? '' }),
      req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
    },
  };
}

const toStderr: Level = (details, message) =>
  console.error('err' in details && details.err instanceof Error ? `${message}: ${details.err.message}` : message);

/** For the editor's commands, whose standard output is their result. */
export const commandLog: Log = { info: () => {}, warn: toStderr, error: toStderr };
