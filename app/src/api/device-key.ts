import { newId } from '@/platform/ids';
import { readSecret, writeSecret } from '@/platform/secrets';
import { http } from './client';

const SECRET = 'device-key';

type Keyed = { headers: { 'x-device-key': string } };

const keyed = (key: string): Keyed => ({ headers: { 'x-device-key': key } });

/** Shows the server that this is a phone he has used, where strangers' guesses do not count. It outlasts a sign-out. */
export async function fromThisPhone(): Promise<Keyed> {
  const stored = await readSecret(SECRET);
  const key = stored ?? newId();
  if (!stored) await writeSecret(SECRET, key);
  return keyed(key);
}

/** For a phone that is signed in and has no key yet. */
export async function introduceThisPhone(): Promise<void> {
  if (await readSecret(SECRET)) return;
  const key = newId();
  await http.put('/me/device', undefined, keyed(key));
  await writeSecret(SECRET, key);
}
