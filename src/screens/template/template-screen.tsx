import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { sizeOf } from '../../pattern/cells';
import type { Point } from '../../pattern/geometry';
import { adjustTemplate } from '../../state/template/creating';
import { selectIsSaved } from '../../state/template/selectors';
import { Button, IconButton, ToolButton } from '../../ui/controls/button';
import { useShortcuts } from '../../ui/input/use-shortcuts';
import { CanvasAndPanel, Screen, Toolbar } from '../../ui/layout/screen';
import { LoosePiecesBanner, useLoosePieces } from '../shared/loose-pieces';
import { joinDetails } from '../shared/names';
import { goBack } from '../shared/navigation';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { TemplateGrid } from '../shared/template-grid';
import { withTemplate, type TemplateProps } from '../shared/with-template';
import { CellCaption } from './cell-caption';
import { ColorChart } from './color-chart';
import { TemplateSheets, type TemplateSheet } from './template-sheets';
import { ViewBar } from './view-bar';

function TemplateView({ template }: TemplateProps): ReactNode {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(selectIsSaved);
  const [sheet, setSheet] = useState<TemplateSheet | null>(null);
  const [cell, setCell] = useState<Point | null>(null);
  const loose = useLoosePieces(template);
  const { columns, rows } = sizeOf(template.cells);
  useShortcuts({ 'mod+s': () => setSheet('save'), 'mod+p': () => setSheet('print') });

  const openInWorkspace = async (): Promise<void> => {
    if (await dispatch(adjustTemplate())) router.dismissTo('/');
  };
  const actions = (
    <>
      {!isSaved && <Button tone="primary" label="Save" onPress={() => setSheet('save')} />}
      <IconButton icon="share" label="Share" onPress={() => setSheet('actions')} />
    </>
  );
  const grid = (
    <TemplateGrid
      pattern={template}
      marks={loose?.marks}
      outlined={cell && { ...cell, width: 1, height: 1 }}
      caption={<CellCaption template={template} cell={cell} />}
      onPressCell={(pressed) => setCell(pressed.x === cell?.x && pressed.y === cell.y ? null : pressed)}
      onCursor={setCell}
      onLongPress={() => setSheet('actions')}
    />
  );
  return (
    <Screen
      fullWidth
      title={template.name}
      subtitle={joinDetails(`${columns} × ${rows}`, template.paletteName, isSaved && 'Saved')}
      onBack={goBack}
      actions={actions}
      sheet={sheet && <TemplateSheets template={template} open={sheet} onOpen={setSheet} />}
    >
      <CanvasAndPanel canvas={grid}>
        {loose && <LoosePiecesBanner loose={loose} />}
        <ViewBar template={template} onMaterial={() => setSheet('material')} />
        <ColorChart material={template.material} />
        <Toolbar>
          {template.source && <ToolButton icon="adjust" label="Adjust" onPress={openInWorkspace} />}
          <ToolButton icon="edit" label="Edit" onPress={() => router.navigate('/edit')} />
          <ToolButton icon="shopping" label="Shopping" onPress={() => router.navigate('/shopping')} />
          <ToolButton icon="build" label="Build" onPress={() => router.navigate('/build')} />
          <ToolButton icon="print" label="Print" onPress={() => setSheet('print')} />
        </Toolbar>
      </CanvasAndPanel>
    </Screen>
  );
}

export const TemplateScreen = withTemplate(TemplateView);
