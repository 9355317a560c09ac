import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Feather from '@expo/vector-icons/Feather';

import { FONT_FAMILIES } from './typeScale';

/** The argument of `useFonts`. Importing by path keeps unused fonts out of the bundle. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Outfit_400Regular,
  [FONT_FAMILIES.medium]: Outfit_500Medium,
  [FONT_FAMILIES.semibold]: Outfit_600SemiBold,
  [FONT_FAMILIES.bold]: Outfit_700Bold,
  ...Feather.font,
};
