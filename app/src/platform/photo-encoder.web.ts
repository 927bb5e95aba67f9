import { fitWithin, JPEG_QUALITY, type LocalPhoto, type OriginalPhoto } from './photo';

/** The manipulator's browser version resamples pixel by pixel in JavaScript; a canvas does it without freezing the page. */
export async function encodePhoto({ uri }: OriginalPhoto, longestSide: number): Promise<LocalPhoto> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const size = fitWithin({ width: image.naturalWidth, height: image.naturalHeight }, longestSide);
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  // JPEG has no see-through parts, and a bare canvas would make them black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  if (!jpeg) throw new Error('The browser could not encode the photo.');
  return { uri: URL.createObjectURL(jpeg), ...size };
}
