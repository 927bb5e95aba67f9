import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValue } from './key-value';

export const storage: KeyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? undefined),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
