import { LIMITS } from '@mens-social/core/limits';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalPhoto, OriginalPhoto } from './photo';
import { encodePhoto } from './photo-encoder';
import { dropOriginal } from './photo-files';

export const UNREADABLE_PHOTO = 'That file could not be read as a photo. Choose another.';

/** The system's picker hands over only the file that he chooses, so it needs no permission. */
export async function chooseFromLibrary(): Promise<OriginalPhoto | undefined> {
  return (await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
}

/** Makes the copy that is sent, and deletes the original. Rejects if the file is no readable image. */
export function readyPhoto(original: OriginalPhoto, longestSide: number = LIMITS.photoSide): Promise<LocalPhoto> {
  return encodePhoto(original, longestSide).finally(() => dropOriginal(original.uri));
}

/** Opens the library and gives the chosen photo, ready to send. */
export async function pickPhoto(longestSide: number): Promise<LocalPhoto | undefined> {
  const chosen = await chooseFromLibrary();
  return chosen && readyPhoto(chosen, longestSide);
}

/** Asks for the camera if the system still allows asking, and says whether it may be used. */
export async function allowCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
