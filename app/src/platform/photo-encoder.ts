import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { fitWithin, JPEG_QUALITY, type LocalPhoto } from './photo';

/** Decodes whatever the system can read, whatever its name says, and writes it as an upright JPEG. */
export async function encodePhoto(uri: string, longestSide: number): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // Pickers may report the size before rotation, so the decoded image is measured instead.
  const upright = await context.renderAsync();
  const fitted = await context.resize(fitWithin(upright, longestSide)).renderAsync();
  try {
    const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    for (const native of [upright, fitted, context]) native.release();
  }
}
