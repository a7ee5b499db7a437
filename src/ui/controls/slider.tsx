import { useId, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { clamp, type Range } from '../../pattern/geometry';
import { bindArrowKeys, getKeyboardProps } from '../input/keys';
import { GroupCell } from '../layout/group';
import { Row } from '../layout/stack';
import { useLayoutRect } from '../layout/use-layout';
import { Text } from '../text';
import { TOUCH_TARGET, useTheme } from '../theme';

const THUMB_SIZE = 26;

/** iOS maps only `accessibilityRole` to the trait that lets VoiceOver change the value. */
const SLIDER_ROLE =
  Platform.OS === 'web' ? ({ role: 'slider' } as const) : ({ accessibilityRole: 'adjustable' } as const);

interface SliderProps {
  label: string;
  value: number;
  range: Range;
  /** All changes of one drag share the same `gesture` id. */
  onChange: (value: number, gesture?: string) => unknown;
  /** Replaces the default track. */
  track?: ReactNode;
}

export function Slider({ label, value, range, onChange, track }: SliderProps): ReactNode {
  const theme = useTheme();
  const id = useId();
  const [dragCount, setDragCount] = useState(0);
  const [size, onLayout] = useLayoutRect();
  const span = range.max - range.min;
  const position = `${(100 * (clamp(value, range) - range.min)) / span}%` as const;

  const stepValue = (delta: number): unknown => onChange(clamp(value + delta, range));
  const moveThumb = ({ x, pointerType }: { x: number; pointerType: PointerType }): void => {
    if (!size || pointerType === PointerType.KEY) return;
    const next = clamp(
      Math.round(range.min + (span * (x - THUMB_SIZE / 2)) / (size.width - THUMB_SIZE)),
      range,
    );
    if (next !== value) onChange(next, `${id}${dragCount}`);
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(() => setDragCount((count) => count + 1))
    .onUpdate(moveThumb)
    .onEnd(moveThumb);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(8).onEnd(moveThumb);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        {...SLIDER_ROLE}
        tabIndex={0}
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(Math.ceil(span / 20) * (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        {...getKeyboardProps({
          ...bindArrowKeys(({ x, y }) => stepValue(x - y)),
          PageUp: () => stepValue(10),
          PageDown: () => stepValue(-10),
          Home: () => stepValue(-span),
          End: () => stepValue(span),
        })}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.rail}>
          {track ?? (
            <View style={[styles.track, { backgroundColor: theme.gridBackground }]}>
              <View style={[styles.track, { width: position, backgroundColor: theme.accent }]} />
            </View>
          )}
          <View
            style={[
              styles.thumb,
              { left: position, borderColor: theme.accent, backgroundColor: theme.surface },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

export function SliderRow({ unit = '', ...slider }: SliderProps & { unit?: string }): ReactNode {
  return (
    <GroupCell>
      <Row style={styles.caption}>
        <Text>{slider.label}</Text>
        <Text tone="secondaryText">
          {slider.value}
          {unit}
        </Text>
      </Row>
      <Slider {...slider} />
    </GroupCell>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, marginVertical: -4, paddingHorizontal: THUMB_SIZE / 2 },
  rail: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  track: { height: 4, borderRadius: 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 8,
  },
  caption: { justifyContent: 'space-between' },
});
