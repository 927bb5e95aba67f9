/** What the camera or the picker hands over. */
export interface OriginalPhoto {
  uri: string;
  mimeType?: string;
}

/** A photo on this device, upright and ready to upload. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

type Size = Pick<LocalPhoto, 'width' | 'height'>;

/** At this quality even pure noise of 1600 x 1600 pixels stays under the 5 MB limit. */
export const JPEG_QUALITY = 0.8;

/** The same shape with no side above `longestSide`. Never larger than it was. */
export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
