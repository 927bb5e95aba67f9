import { RESET_CODE_MINUTES } from '@mens-social/core/accounts/schemas';
import { MINUTE_MS } from '@mens-social/core/days';
import { z } from 'zod';
import { create } from 'zustand';
import { tolerate } from '@/api/errors';
import { deviceNow } from '@/platform/device';
import { deviceDisk } from '@/sync/disk';

// He leaves the app to fetch an emailed code, and the system may close it meanwhile. So the step that he had reached
// is kept on disk, for as long as a code lasts. It is no draft: a reset has no account, and sign-out need not warn of it.

const KEY = 'awaited-codes';

const purposeSchema = z.enum(['reset', 'newEmail', 'ownEmail']);
type Purpose = z.infer<typeof purposeSchema>;

/** `notice` is what the server said when he asked for the code. */
const awaitedSchema = z.object({
  purpose: purposeSchema,
  email: z.string(),
  notice: z.string().optional(),
  since: z.number(),
});
type AwaitedCode = z.infer<typeof awaitedSchema>;

const useAwaited = create<AwaitedCode[]>(() => []);

export const useAwaitedCode = (purpose: Purpose): AwaitedCode | undefined =>
  useAwaited((codes) => codes.find((code) => code.purpose === purpose));

function keep(codes: AwaitedCode[]): Promise<void> {
  useAwaited.setState(codes, true);
  return tolerate(
    'noting an awaited code',
    codes.length > 0 ? deviceDisk.setMany([[KEY, codes]]) : deviceDisk.removeMany([KEY]),
  );
}

const otherThan = (purpose: Purpose): AwaitedCode[] => useAwaited.getState().filter((code) => code.purpose !== purpose);

export function awaitCode(purpose: Purpose, email: string, notice?: string): void {
  void keep([...otherThan(purpose), { purpose, email, notice, since: deviceNow() }]);
}

export const stopAwaitingCode = (purpose: Purpose): void => void keep(otherThan(purpose));

/** For sign-in and sign-out, so that one man's address is never shown to the next. */
export const forgetAwaitedCodes = (): Promise<void> => keep([]);

export async function loadAwaitedCodes(): Promise<void> {
  const stored = await deviceDisk.get(KEY, z.array(awaitedSchema));
  if (stored) await keep(stored.filter(({ since }) => deviceNow() - since < RESET_CODE_MINUTES * MINUTE_MS));
}
