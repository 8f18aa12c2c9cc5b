import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold_Italic } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold_Italic';
import { loadAsync } from 'expo-font';
import { fonts } from './theme';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [fonts.medium]: PlusJakartaSans_500Medium,
    [fonts.bold]: PlusJakartaSans_700Bold,
    [fonts.display]: PlusJakartaSans_800ExtraBold_Italic,
  });
}
