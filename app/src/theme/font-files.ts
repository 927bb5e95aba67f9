import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PlayfairDisplay_400Regular } from '@expo-google-fonts/playfair-display/400Regular';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { PlayfairDisplay_700Bold_Italic } from '@expo-google-fonts/playfair-display/700Bold_Italic';
import { useFonts } from 'expo-font';
import { fonts } from './fonts';

const FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.serif]: PlayfairDisplay_700Bold,
  [fonts.serifRegular]: PlayfairDisplay_400Regular,
  [fonts.serifItalic]: PlayfairDisplay_700Bold_Italic,
};

/** True once the fonts have loaded, or have failed to. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
