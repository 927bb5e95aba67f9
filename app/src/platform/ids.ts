import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A UUID. `randomUUID` would not do: browsers withhold it from a page served over plain HTTP on a local network. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
