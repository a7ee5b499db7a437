import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../pattern/geometry';
import { codeAndName, QUANTITY, type PaletteColor } from '../../pattern/palette';
import { changeColors } from '../../state/palettes/actions';
import { Input } from '../../ui/controls/text-field';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/layout/group';
import { getContrastColor, Swatch } from '../../ui/swatch';
import { Hint } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useAppDispatch } from '../shared/store-hooks';

export const STOCK_TILE: Size = { width: 78, height: 92 };

interface StockItemProps {
  paletteId: string;
  color: PaletteColor;
}

export const StockTile = memo(function StockTile({ paletteId, color }: StockItemProps): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const { code, name, enabled } = color;
  return (
    <Touchable
      role="checkbox"

      label={codeAndName(color)}
      checked={enabled}
      onPress={() => dispatch(changeColors(paletteId, [code], { enabled: !enabled }))}
      style={[styles.tile, enabled && { backgroundColor: theme.surface }]}
    >
      <View style={styles.swatchBox}>
        <Swatch color={color} size={enabled ? 44 : 32}>
          {enabled && <Icon name="check" color={getContrastColor(color)} />}
        </Swatch>
      </View>
      <Hint tone="text" numberOfLines={1} maxFontSizeMultiplier={1}>
        {code}
      </Hint>
      {name !== code && (
        <Hint numberOfLines={1} maxFontSizeMultiplier={1}>
          {name}
        </Hint>
      )}
    </Touchable>
  );
});

export const QuantityRow = memo(function QuantityRow({ paletteId, color }: StockItemProps): ReactNode {
  const dispatch = useAppDispatch();
  const setQuantity = (typed: string): void => {
    const digits = typed.replace(/\D/g, '');
    dispatch(
      changeColors(paletteId, [color.code], {
        quantity: digits === '' ? undefined : Math.min(Number(digits), QUANTITY.max),
      }),
    );
  };
  const field = (
    <Input
      label={`Quantity of ${codeAndName(color)}`}
      inputMode="numeric"
      placeholder="Any"
      value={String(color.quantity ?? '')}
      onChangeText={setQuantity}
      selectTextOnFocus
      style={styles.quantity}
    />
  );
  return <ListRow title={codeAndName(color)} leading={<Swatch color={color} />} accessory={field} />;
});

const styles = StyleSheet.create({
  tile: { height: STOCK_TILE.height, alignItems: 'center', justifyContent: 'center' },
  swatchBox: { height: 46, justifyContent: 'center' },
  quantity: { width: 104, textAlign: 'right' },
});
