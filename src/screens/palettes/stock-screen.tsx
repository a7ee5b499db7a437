import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { craftOf, defaultMaterial } from '../../pattern/material';
import { kitsFor } from '../../pattern/stock';
import { counted } from '../../pattern/wording';
import { addKit } from '../../state/palettes/actions';
import { Button } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/segmented';
import { EmptyState } from '../../ui/feedback';
import { ActionSheet, type SheetAction } from '../../ui/layout/action-sheet';
import { List } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stack';
import { READING_WIDTH } from '../../ui/theme';
import { goBack } from '../shared/navigation';
import { NoMatches } from '../shared/no-matches';
import { useAppDispatch } from '../shared/store-hooks';
import { ColorFilter } from './color-filter';
import { QuantityRow, STOCK_TILE, StockTile } from './stock-items';
import { withPalette, type PaletteProps } from './with-palette';

const VIEWS = ['Colours at hand', 'How many'] as const;

function Stock({ palette }: PaletteProps): ReactNode {
  const dispatch = useAppDispatch();
  const [view, setView] = useState<(typeof VIEWS)[number]>(VIEWS[0]);
  const [choosingKit, setChoosingKit] = useState(false);
  const columns = Math.floor(Math.min(READING_WIDTH, useWindowDimensions().width) / STOCK_TILE.width);
  const kits = kitsFor(palette).map((kit): SheetAction => ({
    icon: 'stock',
    title: `${kit.number} ${kit.name}`,
    detail: counted(
      kit.pieces.reduce((total, { quantity }) => total + quantity, 0),
      craftOf(defaultMaterial(palette.craft)).piece,
    ),
    run: () => dispatch(addKit(palette.id, kit)),
  }));
  const noneTicked = (
    <EmptyState icon="stock" title="No colours to count" message="Tick the colours that you have first." />
  );
  return (
    <Screen
      title="My stock"
      subtitle={palette.name}
      onBack={goBack}
      actions={
        kits.length > 0 && <Button icon="add" label="Add a set" onPress={() => setChoosingKit(true)} />
      }
      sheet={
        choosingKit && (
          <ActionSheet
            title="Add a set to your stock"
            groups={[kits]}
            onClose={() => setChoosingKit(false)}
          />
        )
      }
    >
      <ColorFilter palette={palette}>
        {(found) =>
          view === 'How many' ? (
            <List
              items={found.filter(({ enabled }) => enabled)}
              getKey={({ code }) => code}
              render={(color) => <QuantityRow paletteId={palette.id} color={color} />}
              empty={noneTicked}
            />
          ) : (
            <List
              key={columns}
              items={found}
              columns={columns}
              itemHeight={STOCK_TILE.height}
              getKey={({ code }) => code}
              render={(color) => <StockTile paletteId={palette.id} color={color} />}
              empty={<NoMatches />}
            />
          )
        }
      </ColorFilter>
      <Column pad="s">
        <Segmented label="Show" choices={VIEWS} getLabel={String} value={view} onChange={setView} />
      </Column>
    </Screen>
  );
}

export const StockScreen = withPalette(Stock);
