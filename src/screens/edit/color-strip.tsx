import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { codeAndName, type PaletteColor } from '../../pattern/palette';
import { withThousands } from '../../pattern/wording';
import { selectChart, selectLabels } from '../../state/template/selectors';
import { ToolButton } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Column, Row } from '../../ui/layout/stack';
import { useDeferredItems } from '../../ui/layout/use-deferred-items';
import { useIsWide } from '../../ui/layout/use-layout';
import { Swatch } from '../../ui/swatch';
import { Hint } from '../../ui/text';
import { SPACE, useTheme } from '../../ui/theme';
import { useAppSelector } from '../shared/store-hooks';

interface ChipProps {
  index: number;
  color: PaletteColor;
  label: string;
  count: number;
  chosen: boolean;
  onPick: (index: number) => void;
}

const Chip = memo(function Chip({ index, color, label, count, chosen, onPick }: ChipProps): ReactNode {
  return (
    <Touchable
      role="radio"
      hasSelectionBorder
      checked={chosen}
      label={`${codeAndName(color)}, ${count}`}
      onPress={() => onPick(index)}
      style={styles.chip}
    >
      <Swatch color={color} label={label} size={40} />
      <Hint maxFontSizeMultiplier={1}>{withThousands(count)}</Hint>
    </Touchable>
  );
});

interface ColorStripProps {
  colors: PaletteColor[];
  chosen: number;
  onPick: (index: number) => void;
  onShowAll: () => void;
}

/** The colours in use, with their counts. */
export function ColorStrip({ colors, chosen, onPick, onShowAll }: ColorStripProps): ReactNode {
  const chart = useAppSelector(selectChart);
  const labels = useAppSelector(selectLabels);
  const isWide = useIsWide();
  const entries = useDeferredItems(
    chart.some(({ index }) => index === chosen)
      ? chart
      : [{ index: chosen, color: colors[chosen], count: 0 }, ...chart],
  );
  return (
    <Row pad="xs" style={[{ backgroundColor: useTheme().surface }, isWide && styles.panel]}>
      <Column>
        <ToolButton icon="colors" label="All colours" onPress={onShowAll} />
      </Column>
      <ScrollView
        horizontal={!isWide}
        role="radiogroup"
        aria-label="Colour"
        contentContainerStyle={isWide && styles.wrapped}
      >
        {entries.map((entry) => (
          <Chip
            key={entry.index}
            {...entry}
            label={labels[entry.index]}
            chosen={entry.index === chosen}
            onPick={onPick}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', padding: SPACE.gap },
  panel: { flex: 1, flexDirection: 'column', alignItems: 'stretch' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
});
