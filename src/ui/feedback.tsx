import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout/stack';
import { Text } from './text';
import { SPACE, TOUCH_TARGET, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const theme = useTheme();
  return (
    <Column gap="m" pad="xl" style={styles.middle}>
      <View style={[styles.bead, { borderColor: theme.gridBackground }]}>
        <Icon name={icon} size={30} color={theme.secondaryText} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text tone="secondaryText" centered style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

export function LoadingIndicator({ label }: { label: string }): ReactNode {
  const { accent } = useTheme();
  return (
    <Column gap="m" pad="l" role="status" style={styles.middle}>
      {!useReducedMotion() && <ActivityIndicator aria-label={label} color={accent} />}
      <Text tone="secondaryText" centered>
        {label}…
      </Text>
    </Column>
  );
}

/** A persistent inline warning. */
export function Banner({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  const theme = useTheme();
  return (
    <Row gap="s" style={[styles.banner, { backgroundColor: theme.surface }]}>
      <Icon name="warning" color={theme.danger} size={20} />
      <Text role="alert" variant="small" style={styles.bannerText}>
        {message}
      </Text>
      {children}
    </Row>
  );
}

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const theme = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: theme.gridBackground }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  bead: {
    width: 96,
    height: 96,
    borderRadius: 48,
    borderWidth: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  banner: { minHeight: TOUCH_TARGET, padding: SPACE.xs, paddingLeft: SPACE.m },
  bannerText: { flex: 1 },
  bar: { height: 4, borderRadius: 2 },
});
