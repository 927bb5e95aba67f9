import { z } from 'zod';
import { tolerate } from '@/api/errors';
import { newId } from '@/platform/ids';
import { deviceDisk } from './disk';

let writer = '';

/** The random name under which this phone numbers the versions of what he writes. */
export const thisWriter = (): string => writer;

export async function nameWriter(): Promise<void> {
  const stored = await deviceDisk.get('writer', z.string());
  writer = stored ?? newId().slice(0, 8);
  if (!stored) await tolerate('naming this phone', deviceDisk.setMany([['writer', writer]]));
}
