import { z } from 'zod';
import { create } from 'zustand';
import { deviceDisk } from '@/sync/disk';

const KEY = 'text-size';

/** The Text size that he chose, as a multiple of the system's. It belongs to the phone, whoever is signed in. */
export const useTextSize = create<number>(() => 1);

export async function loadTextSize(): Promise<void> {
  useTextSize.setState((await deviceDisk.get(KEY, z.number())) ?? 1);
}

export function changeTextSize(size: number): Promise<void> {
  useTextSize.setState(size);
  return deviceDisk.setMany([[KEY, size]]);
}
