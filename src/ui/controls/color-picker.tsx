import { useId, useState, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { toHex, type Rgb } from '../../pattern/color';
import { fromHsv, toHsv, type Hsv } from '../../pattern/hsv';
import { Group } from '../layout/group';
import { SliderRow } from './slider';

const CHANNELS = [
  { key: 'hue', label: 'Hue', max: 360, unit: '°' },
  { key: 'saturation', label: 'Saturation', max: 100, unit: '%' },
  { key: 'value', label: 'Brightness', max: 100, unit: '%' },
] as const;

const STOPS = Array.from({ length: 7 }, (_, stop) => stop / 6);

function Gradient({ getColor }: { getColor: (fraction: number) => Hsv }): ReactNode {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg aria-hidden width="100%" height={14}>
      <Defs>
        <LinearGradient id={id}>
          {STOPS.map((fraction) => (
            <Stop key={fraction} offset={fraction} stopColor={toHex(fromHsv(getColor(fraction)))} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={14} rx={4} fill={`url(#${id})`} />
    </Svg>
  );
}

export function ColorPicker({ color, onChange }: { color: Rgb; onChange: (color: Rgb) => void }): ReactNode {
  // Hue is undefined for greys, so the last slider values are kept in state.
  const [dragged, setDragged] = useState(() => toHsv(color));
  const hsv = toHex(fromHsv(dragged)) === toHex(color) ? dragged : toHsv(color);
  const change = (next: Hsv): void => {
    setDragged(next);
    onChange(fromHsv(next));
  };
  return (
    <Group>
      {CHANNELS.map(({ key, label, max, unit }) => (
        <SliderRow
          key={key}
          label={label}
          unit={unit}
          value={Math.round(hsv[key])}
          range={{ min: 0, max }}
          track={
            <Gradient
              getColor={(fraction) => ({
                ...hsv,
                ...(key === 'hue' && { saturation: 100, value: 100 }),
                [key]: fraction * max,
              })}
            />
          }
          onChange={(value) => change({ ...hsv, [key]: value })}
        />
      ))}
    </Group>
  );
}
