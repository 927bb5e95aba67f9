import { delMany, getMany, keys, setMany } from 'idb-keyval';
import { openTable } from './browser-database';
import type { KeyValue } from './key-value';

const table = openTable('mens-social', 'entries');

export const storage: KeyValue = {
  keys: () => keys<string>(table),
  getMany: (wanted) => getMany<string>(wanted, table),
  setMany: (entries) => setMany(entries, table),
  removeMany: (unwanted) => delMany(unwanted, table),
};
