import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Point } from '../../pattern/geometry';
import type { PaletteColor } from '../../pattern/palette';
import { setTicks } from '../../state/template/editing';
import { CheckMark } from '../../ui/controls/toggle';
import { Touchable } from '../../ui/controls/touchable';
import { Swatch } from '../../ui/swatch';
import { Hint, Text } from '../../ui/text';
import { RADIUS, SPACE, useTheme } from '../../ui/theme';
import { useAppDispatch } from '../shared/store-hooks';

interface RunChipProps {
  points: Point[];
  color: PaletteColor;
  label: string;
  isDone: boolean;
}

export const RunChip = memo(function RunChip({ points, color, label, isDone }: RunChipProps): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const name = color.name || color.code;
  const tone = isDone ? 'secondaryText' : 'text';
  return (
    <Touchable
      role="checkbox"
      label={`${points.length} ${name}`}
      checked={isDone}
      onPress={() => dispatch(setTicks(points, !isDone))}
      style={[styles.chip, { backgroundColor: theme.control }]}
    >
      <Text variant="heading" tone={tone}>
        {points.length}
      </Text>
      {isDone ? <CheckMark on /> : <Swatch size={26} color={color} label={label} />}
      <Hint tone={tone}>{name}</Hint>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS,
  },
});
