import { PHOTO_TRANSFER_MS, type UploadedPhoto } from '@mens-social/core/media';
import { photoFormPart } from '@/platform/photo-files';
import { http } from './client';

/** Uploads a JPEG from this device and gives its `photoKey`. Progress runs from 0 to 1. */
export async function uploadPhoto(
  uri: string,
  onProgress?: (share: number) => void,
  signal?: AbortSignal,
): Promise<string> {
  const form = new FormData();
  form.append('file', await photoFormPart(uri));
  const { data } = await http.post<UploadedPhoto>('/media', form, {
    timeout: PHOTO_TRANSFER_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return data.photoKey;
}

/** A photo's bytes, or null if the server will not give them. */
export async function downloadPhoto(path: string): Promise<Blob | null> {
  // A refusal comes as a blob too, which the client could not tell from a broken connection.
  const options = { responseType: 'blob', timeout: PHOTO_TRANSFER_MS, validateStatus: null } as const;
  const { status, data } = await http.get<Blob>(path, options);
  return status === 200 ? data : null;
}

/** Asks for a photo that would not show, and rejects with the reason, which an image view does not give. */
export async function probePhoto(path: string): Promise<void> {
  await http.get(path);
}
