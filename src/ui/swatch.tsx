import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { isLight, toHex, type Rgb } from '../pattern/color';
import { CHART_FONT } from './fonts';
import { RADIUS, SPACE } from './theme';

export function getContrastColor(color: Rgb): string {
  return isLight(color) ? '#000000' : '#FFFFFF';
}

interface SwatchProps {
  color: Rgb;
  /** The code or symbol that the colour's cells carry. */
  label?: string;
  size?: number;
  children?: ReactNode;
}

export function Swatch({ color, label, size = 36, children }: SwatchProps): ReactNode {
  return (
    <View aria-hidden style={[styles.swatch, { width: size, height: size, backgroundColor: toHex(color) }]}>
      {label ? (
        <Text
          allowFontScaling={false}
          style={{
            fontFamily: CHART_FONT,
            fontSize: size * (label.length > 1 ? 0.38 : 0.52),
            color: getContrastColor(color),
          }}
        >
          {label}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const STRIP_COLORS = 20;

/** Shows evenly spaced samples of `colors`. */
export const SwatchStrip = memo(function SwatchStrip({ colors }: { colors: readonly Rgb[] }): ReactNode {
  const sampleCount = Math.min(STRIP_COLORS, colors.length);
  return (
    <View aria-hidden style={styles.strip}>
      {Array.from({ length: sampleCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            backgroundColor: toHex(colors[Math.floor((index * colors.length) / sampleCount)]),
          }}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  swatch: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'rgba(128,128,128,0.5)',
    alignItems: 'center',
    justifyContent: 'center',
  },
  strip: { flexDirection: 'row', height: 12, marginVertical: SPACE.xs, borderRadius: 3, overflow: 'hidden' },
});
