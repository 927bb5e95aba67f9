import { useWindowDimensions } from 'react-native';

/** The text size that he set for the whole phone, as a multiple of the usual size. */
export const useSystemTextScale = (): number => useWindowDimensions().fontScale;
