import type { ReactNode } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { guardAgainstDoubleTap, isGuardedDoubleTap } from '../input/double-tap';
import { getKeyboardProps } from '../input/keys';
import { RADIUS, SELECTION_BORDER, useTheme } from '../theme';

export interface TouchableProps {
  /** Accessibility label, required if the children contain no text. */
  label?: string;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  checked?: boolean;
  disabled?: boolean;
  /** Shows an accent border while `checked`. */
  hasSelectionBorder?: boolean;
  /** Set for actions that must not be followed by an accidental second tap. */
  ignoresDoubleTap?: boolean;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  checked,
  disabled,
  hasSelectionBorder,
  ignoresDoubleTap,
  onPress,
  style,
  children,
}: TouchableProps): ReactNode {
  const { accent } = useTheme();
  const selectionBorder = {
    borderRadius: RADIUS,
    borderWidth: SELECTION_BORDER,
    borderColor: checked ? accent : 'transparent',
  };
  const handlePress = ({ nativeEvent }: GestureResponderEvent): void => {
    if (isGuardedDoubleTap(nativeEvent)) return;
    if (ignoresDoubleTap) guardAgainstDoubleTap(nativeEvent);
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(role === 'tab' ? { 'aria-selected': checked } : { 'aria-checked': checked })}
      {...(role !== 'button' && getKeyboardProps({ ' ': onPress }))}
      disabled={disabled}
      // Unlike a browser, a phone keeps an input focused on a press elsewhere, so its value would not be committed.
      onPressIn={Platform.OS === 'web' ? undefined : Keyboard.dismiss}
      onPress={handlePress}
      style={({ pressed }) => [
        { outlineOffset: -SELECTION_BORDER },
        hasSelectionBorder && selectionBorder,
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.35 },
      ]}
    >
      {children}
    </Pressable>
  );
}
