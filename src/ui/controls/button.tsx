import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icon';
import { Text, TIGHT_TEXT_SCALE } from '../text';
import { DARK, RADIUS, SPACE, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable, type TouchableProps } from './touchable';

interface ControlProps extends Pick<TouchableProps, 'role' | 'checked' | 'disabled' | 'onPress'> {
  label: string;
}

interface ButtonProps extends ControlProps {
  icon?: IconName;
  tone?: 'plain' | 'primary' | 'danger' | 'white';
  grow?: boolean;
}

export function Button({ label, icon, tone = 'plain', grow, ...touch }: ButtonProps): ReactNode {
  const theme = useTheme();
  const [backgroundColor, color] = {
    plain: [theme.control, theme.text],
    primary: [theme.accent, theme.onAccent],
    danger: [theme.control, theme.danger],
    white: ['#FFFFFF', DARK.background],
  }[tone];
  return (
    <Touchable
      {...touch}
      ignoresDoubleTap={tone !== 'plain'}
      style={[styles.target, styles.button, { backgroundColor }, grow && styles.growing]}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="strong" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, ...touch }: ControlProps & { icon: IconName }): ReactNode {
  const theme = useTheme();
  return (
    <Touchable {...touch} hasSelectionBorder style={styles.target}>
      <Icon name={icon} color={touch.checked ? theme.accent : theme.text} />
    </Touchable>
  );
}

/** A toolbar button with an icon above its label. */
export function ToolButton({ icon, label, ...touch }: ControlProps & { icon: IconName }): ReactNode {
  const theme = useTheme();
  const color = touch.checked ? theme.accent : theme.text;
  return (
    <Touchable {...touch} hasSelectionBorder style={[styles.target, styles.tool]}>
      <Icon name={icon} color={color} />
      <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.15} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  growing: { flexGrow: 1, flexShrink: 1 },
  tool: { flexGrow: 1, minHeight: 52 },
});
