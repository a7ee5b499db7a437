import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { totalOf, type ColorCount } from '../../pattern/chart';
import { craftOf, type Material } from '../../pattern/material';
import { getColorName } from '../../pattern/palette';
import { COLORS, counted, withThousands } from '../../pattern/wording';
import { selectChart, selectLabels } from '../../state/template/selectors';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-layout';
import { Swatch } from '../../ui/swatch';
import { Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { SPACE, TOUCH_TARGET, useTheme } from '../../ui/theme';
import { useFocusedSelector } from '../shared/store-hooks';
import { useDeferredItems } from '../../ui/layout/use-deferred-items';

const MAX_HEIGHT_FRACTION = 0.2;

function ChartRow({ entry: { color, count }, label }: { entry: ColorCount; label: string }): ReactNode {
  return (
    <Row accessible role="listitem" gap="s" style={styles.row}>
      <Swatch size={30} color={color} label={label === color.code ? undefined : label} />
      <Text variant="strong" style={styles.fixed}>
        {color.code}
      </Text>
      <Text style={styles.name}>{getColorName(color)}</Text>
      <Text variant="strong" style={styles.fixed}>
        {withThousands(count)}
      </Text>
    </Row>
  );
}

export function ColorChart({ material }: { material: Material }): ReactNode {
  const theme = useTheme();
  const chart = useFocusedSelector(selectChart);
  const labels = useFocusedSelector(selectLabels);
  const shown = useDeferredItems(chart);
  const isWide = useIsWide();
  const [isExpanded, setExpanded] = useState(true);
  const maxHeight = MAX_HEIGHT_FRACTION * useWindowDimensions().height;
  const heading = (
    <Row gap="s" style={[styles.row, styles.heading]}>
      <Text variant="strong" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {counted(chart.length, COLORS)}
      </Text>
      {!isWide && <Icon name={isExpanded ? 'down' : 'up'} size={20} color={theme.secondaryText} />}
      <Text variant="strong" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.total}>
        Total {counted(totalOf(chart), craftOf(material).piece)}
      </Text>
    </Row>
  );
  return (
    <View style={[{ backgroundColor: theme.surface }, isWide && styles.name]}>
      {isWide ? heading : <Touchable onPress={() => setExpanded(!isExpanded)}>{heading}</Touchable>}
      {(isWide || isExpanded) && (
        <ScrollView tabIndex={0} style={!isWide && { maxHeight }}>
          <View role="list" aria-label="Colour chart">
            {shown.map((entry) => (
              <ChartRow key={entry.index} entry={entry} label={labels[entry.index]} />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.m, paddingVertical: 3 },
  heading: { minHeight: TOUCH_TARGET },
  fixed: { flexShrink: 0 },
  name: { flex: 1 },
  total: { flex: 1, textAlign: 'right' },
});
