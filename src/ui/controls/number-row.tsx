import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clamp, type Range } from '../../pattern/geometry';
import { ListRow } from '../layout/group';
import { Row } from '../layout/stack';
import { IconButton } from './button';
import { Input } from './text-field';

interface NumberRowProps {
  label: string;
  detail?: string;
  value: number;
  range: Range;
  decimals?: number;
  step?: number;
  /** Reports the clamped value on each key, for forms whose submit button must not depend on a blur event. */
  reportsWhileTyping?: boolean;
  onChange: (value: number) => unknown;
}

function parseNumber(text: string): number {
  return parseFloat(text.replace(',', '.'));
}

/** A stepper whose number can also be typed. It clamps when editing ends, not on each key. */
export function NumberRow({
  label,
  detail,
  value,
  range,
  decimals = 0,
  step = 1,
  reportsWhileTyping,
  onChange,
}: NumberRowProps): ReactNode {
  const [draft, setDraft] = useState<{ text: string; baseValue: number } | null>(null);
  // The draft is discarded if another control changes `value` while the input is focused.
  const inputText = draft?.baseValue === value ? draft.text : null;
  const roundValue = (number: number): number => Number(number.toFixed(decimals));
  const typedValue = parseNumber(inputText ?? '');
  const current = Number.isNaN(typedValue) ? value : typedValue;

  function commitValue(next: number): void {
    setDraft(null);
    if (!Number.isNaN(next)) onChange(clamp(roundValue(next), range));
  }

  function changeText(text: string): void {
    const parsed = parseNumber(text);
    const next = reportsWhileTyping && !Number.isNaN(parsed) ? clamp(roundValue(parsed), range) : value;
    setDraft({ text, baseValue: next });
    if (next !== value) onChange(next);
  }

  // Commits on unmount, because a sheet can close without blurring the input.
  const commitTyped = useEffectEvent(() => commitValue(typedValue));
  useEffect(() => () => commitTyped(), []);

  const stepper = (
    <Row>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        disabled={current <= range.min}
        onPress={() => commitValue(Math.ceil(current / step - 1.001) * step)}
      />
      <Input
        label={label}
        value={inputText ?? String(roundValue(value))}
        inputMode={decimals > 0 ? 'decimal' : 'numeric'}
        selectTextOnFocus
        onChangeText={changeText}
        onBlur={() => commitValue(typedValue)}
        onSubmitEditing={() => commitValue(typedValue)}
        style={styles.number}
      />
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={current >= range.max}
        onPress={() => commitValue(Math.floor(current / step + 1.001) * step)}
      />
    </Row>
  );
  return <ListRow title={label} detail={detail} accessory={stepper} />;
}

const styles = StyleSheet.create({ number: { width: 72, paddingHorizontal: 0, textAlign: 'center' } });
