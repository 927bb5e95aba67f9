import { z } from 'zod';
import { MINUTE_MS } from './days';

/** How long the app and the server both wait for a photo: time for a usual 500 KB to cross a 30 kbit/s link. */
export const PHOTO_TRANSFER_MS = 3 * MINUTE_MS;

export const photoKeySchema = z.string().regex(/^[\w-]{1,64}$/, 'That photo key is not valid.');

/** What a card needs to hold a photo's place before it loads. `placeholder` is a tiny image as a data URI. */
export const photoSchema = z.object({ width: z.int(), height: z.int(), placeholder: z.string() });
export type Photo = z.infer<typeof photoSchema>;

/** Answer of `POST /media` (multipart field `file`). Refusals: 413 `photo_too_large`, 415 `not_a_photo`. */
export const uploadedPhotoSchema = photoSchema.extend({ photoKey: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

/** Query of `GET /media/:photoKey`. `feed` is the smaller copy, for cards and avatars. */
export const photoQuerySchema = z.object({ size: z.enum(['full', 'feed']).default('full') });
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

/** The code of the refusal when a check-in or profile names a photo that the server lacks: upload it again. */
export const UNKNOWN_PHOTO = 'unknown_photo';

export function photoPath(photoKey: string, size: PhotoSize = 'full'): string {
  return size === 'full' ? `/media/${photoKey}` : `/media/${photoKey}?size=${size}`;
}
