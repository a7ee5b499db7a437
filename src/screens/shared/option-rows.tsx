import type { ReactNode } from 'react';
import { PERCENT, STYLES, type ColorLimit, type Style } from '../../pattern/options';
import { PALETTE_COLORS } from '../../pattern/palette';
import type { DefaultOptions } from '../../pattern/settings';
import { capitalized } from '../../pattern/wording';
import { NumberRow } from '../../ui/controls/number-row';
import { Segmented, SegmentedRow } from '../../ui/controls/segmented';
import { SliderRow } from '../../ui/controls/slider';
import { ToggleRow } from '../../ui/controls/toggle';

const FIRST_COLOR_LIMIT = 12;

interface OptionRowsProps {
  options: DefaultOptions;
  onChange: (change: Partial<DefaultOptions>, gesture?: string) => unknown;
}

export function StyleChoice({
  value,
  onChange,
}: {
  value: Style;
  onChange: (style: Style) => unknown;
}): ReactNode {
  return (
    <Segmented label="Style" choices={STYLES} getLabel={capitalized} value={value} onChange={onChange} />
  );
}

export function DitherRows({ options, onChange }: OptionRowsProps): ReactNode {
  return (
    <>
      <ToggleRow
        title="Dithering"
        detail="Mixes colours to suggest those in between"
        value={options.dither}
        onChange={(dither) => onChange({ dither })}
      />
      {options.dither && (
        <SliderRow
          label="Dithering strength"
          unit="%"
          range={PERCENT}
          value={options.ditherStrength}
          onChange={(ditherStrength, gesture) => onChange({ ditherStrength }, gesture)}
        />
      )}
    </>
  );
}

export function ColorLimitRows({ options: { colorLimit }, onChange }: OptionRowsProps): ReactNode {
  const number = typeof colorLimit === 'number' ? colorLimit : FIRST_COLOR_LIMIT;
  const setLimit = (limit: ColorLimit): unknown => onChange({ colorLimit: limit });
  return (
    <>
      <SegmentedRow<ColorLimit>
        label="Number of colours"
        choices={['auto', number, 'all']}
        getLabel={(limit) => (typeof limit === 'number' ? 'Choose' : capitalized(limit))}
        value={colorLimit}
        onChange={setLimit}
      />
      {colorLimit === number && (
        <NumberRow label="Colours at most" range={PALETTE_COLORS} value={number} onChange={setLimit} />
      )}
    </>
  );
}
