import type { ReactNode } from 'react';
import type { Edit } from '../../pattern/edits/edit';
import { alternativesTo } from '../../pattern/edits/recolor';
import { toLab } from '../../pattern/lab';
import { codeAndName } from '../../pattern/palette';
import { editTemplate } from '../../state/template/editing';
import { ActionSheet, type SheetAction } from '../../ui/layout/action-sheet';
import { useAppDispatch } from '../shared/store-hooks';
import type { TemplateProps } from '../shared/with-template';
import { ColorSheet } from './color-sheet';

export type EditSheet = 'more' | 'colors' | 'replace' | 'outline';

interface EditSheetsProps extends TemplateProps {
  color: number;
  open: EditSheet;
  onOpen: (sheet: EditSheet | null) => void;
  onPickColor: (index: number) => void;
}

export function EditSheets({
  template: { colors },
  color,
  open,
  onOpen,
  onPickColor,
}: EditSheetsProps): ReactNode {
  const dispatch = useAppDispatch();
  const dispatchEdit = (change: Edit): void => dispatch(editTemplate(change));
  const name = codeAndName(colors[color]);
  const sheet = { colors, onClose: () => onOpen(null) };
  const inPaletteOrder = colors.map((_, index) => index);

  switch (open) {
    case 'colors':
      return <ColorSheet {...sheet} title="Draw with" order={inPaletteOrder} onPick={onPickColor} />;
    case 'replace': {
      const nearestFirst = alternativesTo(colors, color).map(({ index }) => index);
      return (
        <ColorSheet
          {...sheet}
          title={`Replace ${name} with`}
          order={nearestFirst}
          onPick={(replacement) => dispatchEdit({ kind: 'replace', color, replacement })}
        />
      );
    }
    case 'outline': {
      const lightness = colors.map((each) => toLab(each).l);
      const darkestFirst = inPaletteOrder.sort((first, second) => lightness[first] - lightness[second]);
      return (
        <ColorSheet
          {...sheet}
          title="Outline in"
          order={darkestFirst}
          onPick={(outline) => dispatchEdit({ kind: 'outline', color: outline })}
        />
      );
    }
    case 'more': {
      const onColor: SheetAction[] = [
        {
          icon: 'replace',
          title: `Replace ${name}`,
          detail: 'Everywhere. The nearest colours come first.',
          run: () => onOpen('replace'),
        },
        {
          icon: 'delete',
          title: `Remove ${name}`,
          detail: 'Its cells go to the closest colours in use.',
          run: () => dispatchEdit({ kind: 'remove', color }),
        },
      ];
      const onPattern: SheetAction[] = [
        { icon: 'mirror', title: 'Mirror', run: () => dispatchEdit({ kind: 'mirror' }) },
        { icon: 'outline', title: 'Add an outline', run: () => onOpen('outline') },
      ];
      return <ActionSheet title="More edits" groups={[onColor, onPattern]} onClose={sheet.onClose} />;
    }
  }
}
