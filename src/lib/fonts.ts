import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import { FONTS } from './palette';

export const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.strong]: Inter_600SemiBold,
  [FONTS.heavy]: Inter_700Bold,
  [FONTS.mono]: RobotoMono_500Medium,
};
