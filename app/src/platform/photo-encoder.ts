import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin, JPEG_QUALITY, type LocalPhoto, type OriginalPhoto } from './photo';

/**
 * The phones' encoder cannot lay a picture on white, and Android's JPEG makes see-through parts black. These travel as
 * WebP, which keeps them for the server to whiten.
 */
const MAY_BE_SEE_THROUGH = ['image/png', 'image/webp', 'image/gif'];

/** Decodes whatever the system can read, whatever its name says, and writes it upright with no metadata. */
export async function encodePhoto({ uri, mimeType = '' }: OriginalPhoto, longestSide: number): Promise<LocalPhoto> {
  const format = MAY_BE_SEE_THROUGH.includes(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  // Pickers may report the size before rotation, so the decoded image is measured instead.
  const upright = await context.renderAsync();
  const fitted = await context.resize(fitWithin(upright, longestSide)).renderAsync();
  try {
    const saved = await fitted.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const native of [upright, fitted, context]) native.release();
  }
}
