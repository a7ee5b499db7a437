import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, useTheme } from './theme';

/** The maximum font scale for toolbars and other fixed-height layouts. */
export const TIGHT_TEXT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: 'text' | 'secondaryText' | 'accent' | 'danger';
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...props }: TextProps): ReactNode {
  const color = useTheme()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[TYPE[variant], { color, flexShrink: 1 }, centered && { textAlign: 'center' }, style]}
    />
  );
}

export function Hint(props: TextProps): ReactNode {
  return <Text variant="small" tone="secondaryText" {...props} />;
}
