import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';

/** One family per weight, since Android cannot choose a loaded font by `fontWeight`. */
export const typeface = {
  title: 'Raleway_700Bold',
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;

export const FONT_FILES = {
  Raleway_700Bold,
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  ...Ionicons.font,
};
