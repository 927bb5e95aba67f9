import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

/** Whether the phone knows a face or a fingerprint. */
export const hasBiometrics = (): Promise<boolean> => isEnrolledAsync();

/** The phone's own passcode is not accepted instead, since his family may know it. */
export async function recognisesHim(promptMessage: string): Promise<boolean> {
  const prompt = { promptMessage, cancelLabel: 'Use PIN', fallbackLabel: '', disableDeviceFallback: true };
  return (await authenticateAsync(prompt)).success;
}
