import { useCallback, useState, type ReactNode } from 'react';
import { sizeOf } from '../../pattern/cells';
import { describeChart } from '../../pattern/chart';
import { selectChart } from '../../state/template/selectors';
import { CanvasAndPanel, Screen } from '../../ui/layout/screen';
import { goBackToTemplate } from '../shared/navigation';
import { useAppSelector } from '../shared/store-hooks';
import { UndoButtons } from '../shared/undo-buttons';
import { withTemplate, type TemplateProps } from '../shared/with-template';
import { ColorStrip } from './color-strip';
import { DrawingSurface } from './drawing-surface';
import { EditSheets, type EditSheet } from './edit-sheets';
import { EditToolbar } from './edit-toolbar';
import { TOOLS, type Tool } from './tools';

function Editor({ template }: TemplateProps): ReactNode {
  const chart = useAppSelector(selectChart);
  const [tool, setTool] = useState<Tool>(TOOLS[0]);
  const [color, setColor] = useState(chart[0]?.index ?? 0);
  const [sheet, setSheet] = useState<EditSheet | null>(null);

  const pickColor = useCallback((index: number): void => {
    setColor(index);
    setTool((current) => (current.name === 'Fill' ? current : TOOLS[0]));
  }, []);
  return (
    <Screen
      fullWidth
      title="Edit"
      subtitle={describeChart(sizeOf(template.cells), chart, template.material)}
      onBack={goBackToTemplate}
      actions={<UndoButtons kind="edit" />}
      sheet={
        sheet && (
          <EditSheets
            template={template}
            color={color}
            open={sheet}
            onOpen={setSheet}
            onPickColor={pickColor}
          />
        )
      }
    >
      <CanvasAndPanel
        canvas={<DrawingSurface template={template} tool={tool} color={color} onPickColor={pickColor} />}
      >
        <ColorStrip
          colors={template.colors}
          chosen={color}
          onPick={pickColor}
          onShowAll={() => setSheet('colors')}
        />
        <EditToolbar selectedTool={tool} onSelectTool={setTool} onOpenSheet={setSheet} />
      </CanvasAndPanel>
    </Screen>
  );
}

export const EditScreen = withTemplate(Editor);
