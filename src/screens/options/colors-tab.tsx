import type { ReactNode } from 'react';
import { hasQuantities } from '../../pattern/stock';
import { findEditablePalette } from '../../state/palettes/selectors';
import { choosePalette } from '../../state/workspace/recipe-actions';
import { selectWorkspacePalette } from '../../state/workspace/selectors';
import { ToggleRow } from '../../ui/controls/toggle';
import { Group, LinkRow, ListRow } from '../../ui/layout/group';
import { openPaletteScreen } from '../shared/navigation';
import { ColorLimitRows, DitherRows } from '../shared/option-rows';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { MethodChoice } from './method-choice';
import { useOptions } from './use-options';

export function ColorsTab({ onLeave }: { onLeave?: () => void }): ReactNode {
  const [options, change] = useOptions();
  const palette = useAppSelector(selectWorkspacePalette);
  const dispatch = useAppDispatch();
  const stockPalette = useAppSelector((state) => findEditablePalette(state, palette.id));
  const openStock = (): void => {
    onLeave?.();
    openPaletteScreen('/stock', palette.id);
  };
  return (
    <>
      <MethodChoice />
      <Group>
        <ColorLimitRows options={options} onChange={change} />
        <DitherRows options={options} onChange={change} />
      </Group>
      <Group>
        <LinkRow icon="stock" title="My stock" detail="Tick the colours that you have" onPress={openStock} />
        {stockPalette && stockPalette !== palette && (
          <ListRow
            icon="replace"
            title={`Switch to “${stockPalette.name}”`}
            detail="Your stock is in that palette, not in this one"
            onPress={() => dispatch(choosePalette(stockPalette.id))}
          />
        )}
        <ToggleRow
          title="Use only colours that are present"
          value={options.onlyPresent}
          onChange={(onlyPresent) => change({ onlyPresent })}
        />
        {hasQuantities(palette) && (
          <ToggleRow
            title="Stay within my stock"
            detail="No more of a colour than you have"
            value={options.withinStock}
            onChange={(withinStock) => change({ withinStock })}
          />
        )}
      </Group>
    </>
  );
}
