import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GroupCell } from '../layout/group';
import { Row } from '../layout/stack';
import { Text, TIGHT_TEXT_SCALE } from '../text';
import { RADIUS, SPACE, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from './touchable';

const MAX_FULL_SIZE_SEGMENTS = 4;

interface SegmentedProps<Value> {
  label: string;
  choices: readonly Value[];
  getLabel: (choice: Value) => string;
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  asTabs?: boolean;
}

/** A segmented control that wraps onto further lines when needed. */
export function Segmented<Value>({
  label,
  choices,
  getLabel,
  value,
  onChange,
  asTabs,
}: SegmentedProps<Value>): ReactNode {
  const theme = useTheme();
  return (
    <Row
      wrap
      role={asTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={{ backgroundColor: asTabs ? undefined : theme.control, borderRadius: RADIUS }}
    >
      {choices.map((choice) => (
        <Touchable
          key={getLabel(choice)}
          role={asTabs ? 'tab' : 'radio'}
          hasSelectionBorder
          checked={choice === value}
          onPress={() => onChange(choice)}
          style={[styles.segment, choice === value && { backgroundColor: theme.surface }]}
        >
          <Text
            variant={choices.length > MAX_FULL_SIZE_SEGMENTS ? 'small' : 'body'}
            tone={choice === value ? 'accent' : 'text'}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {getLabel(choice)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function SegmentedRow<Value>(props: SegmentedProps<Value>): ReactNode {
  return (
    <GroupCell>
      <Text>{props.label}</Text>
      <Segmented {...props} />
    </GroupCell>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
