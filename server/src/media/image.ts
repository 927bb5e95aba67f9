import { LIMITS } from '@mens-social/core/limits';
import type { Photo } from '@mens-social/core/media';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { RefusalError } from '../errors';

/** Room for a 24-megapixel camera; a file that claims more is refused before any pixel is decoded. */
const MAX_PIXELS = 26_000_000;
/** An interlaced PNG or a progressive JPEG is decoded whole. This is room for one of 12 megapixels. */
const MAX_WHOLE_BYTES = 50_000_000;
/** A PNG's rows are copied several times at full width. This is a row of 8,192 pixels. */
const MAX_PNG_ROW_BYTES = 32 * 2 ** 10;
const FEED_SIDE = 800;
const PLACEHOLDER_SIDE = 8;
/** The feed copy is made smaller until it weighs at most this share of the full photo. */
const FEED_SHARE = 0.25;
/** Below this side, shrinking spoils the picture and saves next to nothing. */
const SMALLEST_FEED_SIDE = 320;

/** How JPEG, PNG and WebP files begin, in hex. No other decoder, and above all not SVG's, sees a member's bytes. */
const ALLOWED_START = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each photo is seen once, and on one thread, which leaves the other cores to the feeds.
sharp.cache(false);
sharp.concurrency(1);

export interface PreparedPhoto extends Photo {
  full: Buffer;
  feed: Buffer;
}

const within = (image: Sharp, side: number): Sharp =>
  image.resize(side, side, { fit: 'inside', withoutEnlargement: true });

async function feedCopy(full: Buffer, side = FEED_SIDE): Promise<Buffer> {
  const copy = await within(sharp(full), side).jpeg({ quality: 70 }).toBuffer();
  const excess = copy.length / (full.length * FEED_SHARE);
  if (excess <= 1 || side <= SMALLEST_FEED_SIDE) return copy;
  return feedCopy(full, Math.max(SMALLEST_FEED_SIDE, Math.floor((0.95 * side) / Math.sqrt(excess))));
}

/** Judged from the header alone. A file of a few hundred KB can take a gigabyte to decode. */
function takesTooMuchMemory(header: Metadata): boolean {
  const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = header;
  // A JPEG's samples take two bytes each, but the usual 4:2:0 has only half as many.
  const twoBytes = format === 'jpeg' ? chromaSubsampling !== '4:2:0' : depth === 'ushort';
  const rowBytes = width * channels * (twoBytes ? 2 : 1);
  return (isProgressive && rowBytes * height > MAX_WHOLE_BYTES) || (format === 'png' && rowBytes > MAX_PNG_ROW_BYTES);
}

/** Re-encodes an upload as upright JPEGs with no metadata. Null when it is not a whole JPEG, PNG or WebP. */
export async function preparePhoto(upload: Buffer): Promise<PreparedPhoto | null> {
  if (!ALLOWED_START.test(upload.toString('hex', 0, 12))) return null;
  const upright = sharp(upload, { limitInputPixels: MAX_PIXELS, failOn: 'truncated', autoOrient: true });
  const header = await upright.metadata().catch(() => null);
  if (!header) return null;
  if (takesTooMuchMemory(header))
    throw new RefusalError(
      413,
      'photo_too_large',
      'That picture has too many pixels for its format. Send a smaller copy.',
    );
  const encoded = await within(upright, LIMITS.photoSide)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!encoded) return null;

  const { data: full, info } = encoded;
  const feed = await feedCopy(full, Math.min(FEED_SIDE, Math.max(info.width, info.height)));
  const tiny = await within(sharp(feed), PLACEHOLDER_SIDE).webp({ quality: 40 }).toBuffer();
  const placeholder = `data:image/webp;base64,${tiny.toString('base64')}`;
  return { full, feed, width: info.width, height: info.height, placeholder };
}
