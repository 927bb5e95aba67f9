import type { DatabaseConnection, Driver } from 'kysely';

export type Execute = DatabaseConnection['executeQuery'];

const nothing = async (): Promise<void> => {};

function unsupported(): never {
  throw new Error('Transactions go through ctx.write, and results are not streamed.');
}

/** A Kysely driver that only runs queries. Its own drivers prepare no statement and send one query at a time. */
export function driverOver(executeQuery: Execute): Driver {
  const connection: DatabaseConnection = { executeQuery, streamQuery: unsupported };
  return {
    init: nothing,
    acquireConnection: async () => connection,
    releaseConnection: nothing,
    beginTransaction: unsupported,
    commitTransaction: unsupported,
    rollbackTransaction: unsupported,
    destroy: nothing,
  };
}
