import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { COLUMNS, ROWS, type GridSize } from '../../pattern/cells';
import { createBlankTemplate } from '../../state/template/creating';
import { choosePalette } from '../../state/workspace/recipe-actions';
import { selectOptions, selectWorkspacePalette } from '../../state/workspace/selectors';
import { Button } from '../../ui/controls/button';
import { NumberRow } from '../../ui/controls/number-row';
import { Group } from '../../ui/layout/group';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { ChosenPaletteRow, PaletteSheet } from '../shared/palette-choice';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useRealSize } from '../shared/use-real-size';

const SIDE_WITHOUT_BOARDS = 32;

export function BlankSheet({ onClose }: Closable): ReactNode {
  const dispatch = useAppDispatch();
  const palette = useAppSelector(selectWorkspacePalette);
  const { material } = useAppSelector(selectOptions);
  const [sizeOverride, setSizeOverride] = useState<Partial<GridSize>>({});
  const [choosingPalette, setChoosingPalette] = useState(false);
  const side = material.boardCells ?? SIDE_WITHOUT_BOARDS;
  const size = { columns: side, rows: side, ...sizeOverride };
  const realSize = useRealSize(size, material);

  async function startDrawing(): Promise<void> {
    onClose();
    if (await dispatch(createBlankTemplate(size))) router.navigate('/edit');
  }

  if (choosingPalette)
    return (
      <PaletteSheet
        chosenId={palette.id}
        onPress={(id) => dispatch(choosePalette(id))}
        onClose={() => setChoosingPalette(false)}
      />
    );
  return (
    <Sheet
      title="Blank template"
      onClose={onClose}
      footer={<Button grow tone="primary" label="Start drawing" onPress={startDrawing} />}
    >
      <Group note={realSize}>
        <ChosenPaletteRow palette={palette} onPress={() => setChoosingPalette(true)} />
        <NumberRow
          reportsWhileTyping
          label="Columns"
          range={COLUMNS}
          value={size.columns}
          onChange={(columns) => setSizeOverride({ ...sizeOverride, columns })}
        />
        <NumberRow
          reportsWhileTyping
          label="Rows"
          range={ROWS}
          value={size.rows}
          onChange={(rows) => setSizeOverride({ ...sizeOverride, rows })}
        />
      </Group>
    </Sheet>
  );
}
