// A browser offers a face or fingerprint only with the phone's passcode as an equal, so there the PIN stands alone.
export const hasBiometrics = (): Promise<boolean> => Promise.resolve(false);

export const recognisesHim = (): Promise<boolean> => Promise.resolve(false);
