import { createContext, useContext } from 'react';
import { Platform, useColorScheme, type TextStyle } from 'react-native';

const LIGHT = {
  isDark: false,
  background: '#E6EAEE',
  surface: '#FBFCFD',
  control: '#D4DBE1',
  track: '#7C8893',
  text: '#161B20',
  secondaryText: '#4E5A65',
  accent: '#006B66',
  onAccent: '#FFFFFF',
  danger: '#B01F28',
  /** Shown in empty cells. Mid-grey, so that they differ from white and black cells. */
  gridBackground: '#B4BCC5',
  scrim: 'rgba(10,13,16,0.55)',
};

export type Theme = typeof LIGHT;

export const DARK: Theme = {
  isDark: true,
  background: '#131619',
  surface: '#22272C',
  control: '#333A41',
  track: '#7C8893',
  text: '#F1F4F6',
  secondaryText: '#AAB4BD',
  accent: '#4FD6C8',
  onAccent: '#06211E',
  danger: '#FF9A94',
  gridBackground: '#68717A',
  scrim: 'rgba(0,0,0,0.65)',
};

export const SPACE = { gap: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 6;
export const SELECTION_BORDER = 2;
export const TOUCH_TARGET = 44;
export const READING_WIDTH = 680;
export const PANEL_WIDTH = 360;

export const FONTS = { regular: 'Rubik-Regular', medium: 'Rubik-Medium' };

function createTextStyle(font: string, fontSize: number, lineHeight: number): TextStyle {
  return {
    fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
    fontSize,
    lineHeight,
  };
}

export const TYPE = {
  title: createTextStyle(FONTS.medium, 22, 28),
  heading: createTextStyle(FONTS.medium, 17, 22),
  strong: createTextStyle(FONTS.medium, 15, 20),
  body: createTextStyle(FONTS.regular, 15, 20),
  small: createTextStyle(FONTS.regular, 13, 18),
  /** Safari zooms in on any field smaller than this. */
  field: createTextStyle(FONTS.regular, 16, 20),
};

/** Overrides the system colour scheme for a subtree. */
export const ThemeOverride = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const scheme = useColorScheme();
  return useContext(ThemeOverride) ?? (scheme === 'dark' ? DARK : LIGHT);
}
