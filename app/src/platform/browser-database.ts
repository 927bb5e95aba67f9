import { createStore, type UseStore } from 'idb-keyval';

/**
 * A table in IndexedDB. iOS cuts a page's connection to it while the page is in the background, so a call that fails
 * is tried once more on a new connection. Each call waits for the writes before it, so that a retry keeps its place.
 */
export function openTable(database: string, name: string): UseStore {
  let connection = createStore(database, name);
  let writing: Promise<unknown> = Promise.resolve();
  return (mode, work) => {
    const result = writing.then(async () => {
      const tried = connection;
      try {
        return await tried(mode, work);
      } catch {
        if (connection === tried) connection = createStore(database, name);
        return connection(mode, work);
      }
    });
    if (mode === 'readwrite') writing = Promise.allSettled([result]);
    return result;
  };
}
