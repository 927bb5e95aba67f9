import { LIMITS } from '@mens-social/core/limits';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import type { LocalPhoto } from './photo';
import { encodePhoto } from './photo-encoder';

export const UNREADABLE_PHOTO = 'That file could not be read as a photo. Choose another.';

type NoPhoto = 'denied' | 'cancelled';

/** Opens the library and gives the chosen file as it is. */
export async function chooseFromLibrary(): Promise<{ uri: string } | NoPhoto> {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
  return assets?.[0] ?? 'cancelled';
}

/** Opens the library and gives the chosen photo as an upright JPEG. Rejects if the file is no readable image. */
export async function pickPhoto(longestSide: number = LIMITS.photoSide): Promise<LocalPhoto | NoPhoto> {
  const chosen = await chooseFromLibrary();
  return typeof chosen === 'object' ? encodePhoto(chosen.uri, longestSide) : chosen;
}

/** Asks for the camera if the system still allows asking, and says whether it may be used. */
export async function allowCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
