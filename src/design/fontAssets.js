import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Geist_800ExtraBold } from '@expo-google-fonts/geist/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { FONTS } from './typography';

/** The map for expo-font. It includes the icon font, so that icons draw on their first render. */
export const FONT_ASSETS = {
  [FONTS.regular]: Geist_400Regular,
  [FONTS.medium]: Geist_500Medium,
  [FONTS.semibold]: Geist_600SemiBold,
  [FONTS.bold]: Geist_700Bold,
  [FONTS.extraBold]: Geist_800ExtraBold,
  [FONTS.mono]: GeistMono_400Regular,
  [FONTS.monoMedium]: GeistMono_500Medium,
  ...Ionicons.font,
};
