import { useState, type ReactNode } from 'react';
import { CRAFTS } from '../../pattern/crafts';
import { codeAndName, PALETTE_COLORS, type PaletteColor } from '../../pattern/palette';
import { changeColors, changePalette, deletePalette, renamePalette } from '../../state/palettes/actions';
import { exportPalette } from '../../state/palettes/exchange';
import { IconButton, ToolButton } from '../../ui/controls/button';
import { SwitchMark } from '../../ui/controls/toggle';
import { Touchable } from '../../ui/controls/touchable';
import { ActionSheet, type SheetAction } from '../../ui/layout/action-sheet';
import { ListRow } from '../../ui/layout/group';
import { List } from '../../ui/layout/list';
import { NameSheet } from '../../ui/layout/name-sheet';
import { Screen, Toolbar } from '../../ui/layout/screen';

import { Swatch } from '../../ui/swatch';
import { SPACE } from '../../ui/theme';
import { goBack, openPaletteScreen } from '../shared/navigation';
import { NoMatches } from '../shared/no-matches';
import { useAppDispatch } from '../shared/store-hooks';
import { ColorEditor } from './color-editor';
import { ColorFilter } from './color-filter';
import { CraftSheet } from './craft-sheet';
import { describeColor } from './describe-color';
import { withPalette, type PaletteProps } from './with-palette';

function PaletteEditor({ palette }: PaletteProps): ReactNode {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<'more' | 'rename' | 'craft' | { color: PaletteColor | null } | null>(null);
  const closeSheet = (): void => setOpen(null);
  const isBuiltIn = palette.kind === 'builtin';

  const actions: SheetAction[] = [
    { icon: 'edit', title: 'Rename', run: () => setOpen('rename') },
    { icon: 'boards', title: 'Craft', detail: CRAFTS[palette.craft].name, run: () => setOpen('craft') },
    {
      icon: 'delete',
      title: 'Delete palette',
      danger: true,
      run: async () => (await dispatch(deletePalette(palette))) && goBack(),
    },
  ];
  const sheets = {
    more: <ActionSheet title={palette.name} groups={[actions]} onClose={closeSheet} />,
    rename: (
      <NameSheet
        title="Rename palette"
        action="Rename"
        name={palette.name}
        onSubmit={(name) => dispatch(renamePalette(palette, name))}
        onClose={closeSheet}
      />
    ),
    craft: (
      <CraftSheet
        onClose={closeSheet}
        value={palette.craft}
        onChange={(craft) => dispatch(changePalette(palette.id, () => ({ craft })))}
      />
    ),
  };

  const renderRow = (color: PaletteColor): ReactNode => (
    <ListRow
      title={codeAndName(color)}
      detail={describeColor(color)}
      leading={<Swatch color={color} />}
      onPress={() => setOpen({ color })}
      accessory={
        <Touchable
          role="switch"
          label={codeAndName(color)}
          checked={color.enabled}
          style={{ padding: SPACE.s }}
          onPress={() => dispatch(changeColors(palette.id, [color.code], { enabled: !color.enabled }))}
        >
          <SwitchMark on={color.enabled} />
        </Touchable>
      }
    />
  );
  return (
    <Screen
      title={palette.name}
      subtitle={isBuiltIn ? 'Built in. A change makes your own copy.' : CRAFTS[palette.craft].name}
      onBack={goBack}
      actions={!isBuiltIn && <IconButton icon="more" label="More" onPress={() => setOpen('more')} />}
      sheet={
        open &&
        (typeof open === 'string' ? (
          sheets[open]
        ) : (
          <ColorEditor palette={palette} color={open.color} onClose={closeSheet} />
        ))
      }
    >
      <ColorFilter palette={palette}>
        {(found) => (
          <List items={found} getKey={({ code }) => code} render={renderRow} empty={<NoMatches />} />
        )}
      </ColorFilter>
      <Toolbar>
        <ToolButton
          icon="add"
          label="Add colour"
          disabled={palette.colors.length >= PALETTE_COLORS.max}
          onPress={() => setOpen({ color: null })}
        />
        <ToolButton icon="stock" label="My stock" onPress={() => openPaletteScreen('/stock', palette.id)} />
        <ToolButton icon="export" label="Export" onPress={() => dispatch(exportPalette(palette))} />
      </Toolbar>
    </Screen>
  );
}

export const PaletteEditorScreen = withPalette(PaletteEditor);
