import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import chartFont from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from './theme';

export const CHART_FONT = 'ChartSymbols';

/** Native text does not re-render when a font loads, so native platforms wait for the fonts. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.regular]: Rubik_400Regular,
    [FONTS.medium]: Rubik_500Medium,
    [CHART_FONT]: chartFont,
  });
  return loaded || error !== null || Platform.OS === 'web';
}
