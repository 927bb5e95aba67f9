import { z } from 'zod';
import { create } from 'zustand';
import { ApiError, tolerate } from '@/api/errors';
import { uploadPhoto } from '@/api/media';
import { keptPhotoUri } from '@/platform/photo-files';
import { createAccountStore } from '@/sync/account-store';
import { joinParts } from '@/sync/account-parts';

export const PHOTO_TOO_LARGE = 'photo_too_large';

/** How far each upload under way has come, from 0 to 1, under every record that waits for it. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

/** The keys that the server has given each kept file, oldest first. */
const usePhotoKeys = createAccountStore('photo-keys', z.object({ byFile: z.record(z.string(), z.array(z.string())) }), {
  byFile: {},
});

export const keysOfFile = (name: string): string[] => usePhotoKeys.getState().byFile[name] ?? [];

export const fileWithKey = (photoKey: string): string | undefined =>
  Object.keys(usePhotoKeys.getState().byFile).find((name) => keysOfFile(name).includes(photoKey));

/** The file from which this phone uploaded a photo, for as long as it keeps that file. */
export const useFileWithKey = (photoKey?: string): string | undefined =>
  usePhotoKeys(() => photoKey && fileWithKey(photoKey));

export async function forgetKeysUnless(isNeeded: (name: string) => boolean): Promise<void> {
  const known = Object.entries(usePhotoKeys.getState().byFile);
  const needed = known.filter(([name]) => isNeeded(name));
  if (needed.length < known.length) await usePhotoKeys.save({ byFile: Object.fromEntries(needed) });
}

/** One try at sending a file, shared by the check-ins that carry it. */
interface Upload {
  key: Promise<string | undefined>;
  /** The records that have been given this try. Each is given it once, so that their retries are shared too. */
  served: Set<string>;
  waiting: Set<string>;
  cancel: AbortController;
}

const uploads = new Map<string, Upload>();

function startUpload(userId: string, name: string): Upload {
  const waiting = new Set<string>();
  const cancel = new AbortController();
  const report = (share: number): void => waiting.forEach((record) => useUploadProgress.setState({ [record]: share }));

  async function send(): Promise<string | undefined> {
    const uri = await keptPhotoUri(userId, name);
    if (!uri) return undefined;
    const photoKey = await uploadPhoto(uri, report, cancel.signal).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.status !== 413) throw error;
      throw new ApiError(PHOTO_TOO_LARGE, 'That photo is too large. Choose a smaller one, or post without it.', 413);
    });
    const byFile = { ...usePhotoKeys.getState().byFile, [name]: [...keysOfFile(name), photoKey] };
    await tolerate('noting an upload', usePhotoKeys.save({ byFile }));
    uploads.delete(name);
    return photoKey;
  }

  const upload = { key: send(), served: new Set<string>(), waiting, cancel };
  uploads.set(name, upload);
  return upload;
}

/**
 * Uploads a kept file for a record and gives its key, or undefined if the file has gone. The record stops waiting as
 * soon as it is `unwanted`, and the upload ends when none waits.
 */
export function uploadKeptPhoto(
  { userId, name, record }: { userId: string; name: string; record: string },
  unwanted: AbortSignal,
): Promise<string | undefined> {
  const latest = uploads.get(name);
  const upload = latest && !latest.served.has(record) ? latest : startUpload(userId, name);
  upload.served.add(record);
  upload.waiting.add(record);
  useUploadProgress.setState({ [record]: 0 });
  return new Promise<string | undefined>((resolve, reject) => {
    const giveUp = (): void => reject(new ApiError('cancelled', 'The upload was cancelled.'));
    upload.key.then(resolve, reject);
    if (unwanted.aborted) giveUp();
    else unwanted.addEventListener('abort', giveUp);
  }).finally(() => {
    upload.waiting.delete(record);
    useUploadProgress.setState({ [record]: undefined });
    if (!unwanted.aborted) return;
    upload.served.delete(record);
    if (upload.waiting.size > 0) return;
    upload.cancel.abort();
    if (uploads.get(name) === upload) uploads.delete(name);
  });
}

export const photoUploads = joinParts(usePhotoKeys, { close: () => uploads.clear() });
