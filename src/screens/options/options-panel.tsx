import { startTransition, useState, type ReactNode } from 'react';
import { choosePalette } from '../../state/workspace/recipe-actions';
import { selectWorkspacePalette } from '../../state/workspace/selectors';
import { IconButton } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/segmented';
import { ScrollArea } from '../../ui/layout/screen';
import { Column, Row } from '../../ui/layout/stack';
import { SPACE } from '../../ui/theme';
import { PaletteList } from '../shared/palette-choice';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { BasicsTab } from './basics-tab';
import { ColorsTab } from './colors-tab';
import { PictureTab } from './picture-tab';
import { SizeTab } from './size-tab';

const TABS = ['Basics', 'Colours', 'Picture', 'Size'] as const;

/** `onClose` is set when the panel is shown as a sheet over the Workspace. */
export function OptionsPanel({ onClose }: { onClose?: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const paletteId = useAppSelector((state) => selectWorkspacePalette(state).id);
  const [page, setPage] = useState<(typeof TABS)[number] | 'Palettes'>('Basics');
  const selectPalette = (id: string): void => {
    dispatch(choosePalette(id));
    // A transition, so that rendering the tab does not delay the preview.
    startTransition(() => setPage('Basics'));
  };
  return (
    <Column grow>
      <Row
        gap="xs"
        pad="xs"
        style={{ paddingLeft: SPACE.m, paddingRight: onClose ? SPACE.xs : SPACE.m, paddingTop: SPACE.s }}
      >
        <Column grow>
          <Segmented
            asTabs
            label="Options"
            choices={TABS}
            getLabel={String}
            value={page === 'Palettes' ? 'Basics' : page}
            onChange={setPage}
          />
        </Column>
        {onClose && <IconButton icon="check" label="Done" onPress={onClose} />}
      </Row>
      <ScrollArea key={page}>
        {page === 'Basics' && <BasicsTab onChoosePalette={() => setPage('Palettes')} />}
        {page === 'Palettes' && <PaletteList chosenId={paletteId} onPress={selectPalette} />}
        {page === 'Colours' && <ColorsTab onLeave={onClose} />}
        {page === 'Picture' && <PictureTab onLeave={onClose} />}
        {page === 'Size' && <SizeTab />}
      </ScrollArea>
    </Column>
  );
}
