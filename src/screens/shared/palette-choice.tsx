import type { ReactNode } from 'react';
import { CRAFTS } from '../../pattern/crafts';
import type { Palette } from '../../pattern/palette';
import { COLORS, counted } from '../../pattern/wording';
import { selectPalettes } from '../../state/palettes/selectors';
import { CheckMark } from '../../ui/controls/toggle';
import { Group, LinkRow, ListRow } from '../../ui/layout/group';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { SwatchStrip } from '../../ui/swatch';
import { joinDetails } from './names';
import { useAppSelector } from './store-hooks';

function getGroupName({ kind, craft }: Palette): string {
  return kind === 'user' ? 'My palettes' : CRAFTS[craft].group;
}

function describePalette({ colors, craft }: Palette): string {
  const enabled = colors.filter((color) => color.enabled).length;
  return joinDetails(
    CRAFTS[craft].name,
    `${enabled < colors.length ? `${enabled} of ` : ''}${counted(colors.length, COLORS)}`,
  );
}

/** Shows the selected palette and opens the palette picker. */
export function ChosenPaletteRow({ palette, onPress }: { palette: Palette; onPress: () => void }): ReactNode {
  return (
    <LinkRow title={`Palette: ${palette.name}`} onPress={onPress}>
      <SwatchStrip colors={palette.colors} />
    </LinkRow>
  );
}

interface PaletteListProps {
  /** If set, rows are radio buttons. Otherwise they are links. */
  chosenId?: string;
  onPress: (id: string) => unknown;
}

export function PaletteList({ chosenId, onPress }: PaletteListProps): ReactNode {
  const palettes = useAppSelector(selectPalettes);
  const renderRow = (palette: Palette): ReactNode => {
    const checked = palette.id === chosenId;
    const content = {
      title: palette.name,
      detail: describePalette(palette),
      onPress: () => onPress(palette.id),
      children: <SwatchStrip colors={palette.colors} />,
    };
    return chosenId === undefined ? (
      <LinkRow key={palette.id} {...content} />
    ) : (
      <ListRow
        key={palette.id}
        {...content}
        role="radio"
        checked={checked}
        trailing={<CheckMark on={checked} />}
      />
    );
  };
  return [...new Set(palettes.map(getGroupName))].map((group) => (
    <Group key={group} title={group}>
      {palettes.filter((palette) => getGroupName(palette) === group).map(renderRow)}
    </Group>
  ));
}

export function PaletteSheet({
  chosenId,
  onPress,
  onClose,
}: Closable & Required<PaletteListProps>): ReactNode {
  const selectPalette = (id: string): void => {
    onPress(id);
    onClose();
  };
  return (
    <Sheet title="Palette" onClose={onClose}>
      <PaletteList chosenId={chosenId} onPress={selectPalette} />
    </Sheet>
  );
}
