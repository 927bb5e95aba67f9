import { promisifyRequest, type UseStore } from 'idb-keyval';

function connect(databases: IDBFactory, database: string, table: string): Promise<IDBDatabase> {
  const request = databases.open(database);
  request.onupgradeneeded = () => request.result.createObjectStore(table);
  return promisifyRequest(request);
}

/** Once WebKit has cut a page off from IndexedDB, that page can never connect again. A new frame inside it can. */
async function connectThroughFrame(database: string, table: string): Promise<IDBDatabase> {
  const frame = document.head.appendChild(document.createElement('iframe'));
  try {
    return await connect((frame.contentWindow ?? window).indexedDB, database, table);
  } catch (error) {
    frame.remove();
    throw error;
  }
}

/**
 * A table in IndexedDB. iOS can cut the connection while the page is in the background, and a call that meets this
 * is tried again on a new one. Each call waits for the writes before it, so that a retry keeps its place.
 */
export function openTable(database: string, table: string): UseStore {
  let connection: Promise<IDBDatabase> | undefined;
  let writing: Promise<unknown> = Promise.resolve();

  const isLost = (tried: Promise<IDBDatabase>): Promise<boolean> =>
    tried.then((open) => !open.transaction(table)).catch(() => true);

  return (mode, work) => {
    const runOn = (open: IDBDatabase): ReturnType<typeof work> => {
      const transaction = open.transaction(table, mode);
      const done = work(transaction.objectStore(table));
      // Left open by a page that he has navigated away from, a transaction would block the next page in WebKit.
      transaction.commit();
      return done;
    };
    const result = writing.then(async () => {
      const tried = (connection ??= connect(indexedDB, database, table));
      try {
        return await runOn(await tried);
      } catch (error) {
        if (!(await isLost(tried))) throw error;
        if (connection === tried) connection = connectThroughFrame(database, table);
        return runOn(await connection);
      }
    });
    if (mode === 'readwrite') writing = Promise.allSettled([result]);
    return result;
  };
}
