import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValue } from './key-value';

const table = createStore('mens-social', 'entries');

export const storage: KeyValue = {
  keys: () => keys<string>(table),
  getMany: (wanted) => getMany<string>(wanted, table),
  setMany: (entries) => setMany(entries, table),
  removeMany: (unwanted) => delMany(unwanted, table),
};
