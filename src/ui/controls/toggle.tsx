import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icon';
import { ListRow } from '../layout/group';
import { useTheme } from '../theme';

/** A non-interactive switch indicator. The parent handles presses. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: on ? theme.accent : theme.track, alignItems: on ? 'flex-end' : 'flex-start' },
      ]}
    >
      <View style={[styles.thumb, { borderColor: theme.surface }]} />
    </View>
  );
}

export function CheckMark({ on }: { on: boolean }): ReactNode {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.check,
        on ? { borderColor: theme.accent, backgroundColor: theme.accent } : { borderColor: theme.track },
      ]}
    >
      {on && <Icon name="check" size={18} color={theme.onAccent} />}
    </View>
  );
}

interface ToggleRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function ToggleRow({ value, onChange, ...text }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...text}
      role="switch"
      checked={value}
      trailing={<SwitchMark on={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11, borderWidth: 7 },
  check: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
