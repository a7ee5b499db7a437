import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  pad?: keyof typeof SPACE;
  /** Sets `flex: 1`. */
  grow?: boolean;
}

export function Column({ gap, pad, grow, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap: gap && SPACE[gap], padding: pad && SPACE[pad] }, grow && { flex: 1 }, style]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
