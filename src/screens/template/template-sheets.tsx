import type { ReactNode } from 'react';
import { sizeOf } from '../../pattern/cells';
import { exportLmi, saveChartImage } from '../../state/output/exports';
import { exportPdf, printTemplate, selectPrintOptions } from '../../state/output/printing';
import { saveTemplate } from '../../state/template/saving';
import { changeMaterial } from '../../state/template/editing';
import { ActionSheet, type SheetAction } from '../../ui/layout/action-sheet';
import { Group } from '../../ui/layout/group';
import { NameSheet } from '../../ui/layout/name-sheet';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { MaterialRows, UnitsRow } from '../shared/material-rows';
import { joinDetails } from '../shared/names';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useExchangeActions } from '../shared/use-exchange-actions';
import { useRealSize } from '../shared/use-real-size';
import type { TemplateProps } from '../shared/with-template';
import { ImageSheet } from './image-sheet';
import { getLayoutName, PrintSheet } from './print-sheet';

export type TemplateSheet = 'actions' | 'save' | 'image' | 'print' | 'material';

interface TemplateSheetsProps extends TemplateProps {
  open: TemplateSheet;
  onOpen: (sheet: TemplateSheet | null) => void;
}

function Actions({ template, onOpen }: TemplateSheetsProps): ReactNode {
  const dispatch = useAppDispatch();
  const { layout, paperSize, mirrored, colorAtATime } = useAppSelector(selectPrintOptions);
  const saveActions: SheetAction[] = [
    { icon: 'save', title: 'Save', run: () => onOpen('save') },
    { icon: 'image', title: 'Save image', run: () => onOpen('image') },
    { icon: 'chart', title: 'Save colour chart image', run: () => dispatch(saveChartImage()) },
  ];
  const print: SheetAction[] = [
    { icon: 'print', title: 'Print', run: () => dispatch(printTemplate()) },
    { icon: 'file', title: 'Export PDF', run: () => dispatch(exportPdf()) },
    {
      icon: 'boards',
      title: 'Print layout',
      detail: joinDetails(
        getLayoutName(layout, template.material),
        paperSize,
        layout === 'boards' && mirrored && 'Mirrored',
        layout === 'boards' && colorAtATime && 'One colour at a time',
      ),
      run: () => onOpen('print'),
    },
  ];
  const exchange = useExchangeActions(template.material);
  const lmi: SheetAction = { icon: 'export', title: 'Export LMI', run: () => dispatch(exportLmi()) };
  return (
    <ActionSheet
      title="Save, print or export"
      groups={[saveActions, print, [lmi, ...exchange]]}
      onClose={() => onOpen(null)}
    />
  );
}

function MaterialSheet({ template, onClose }: TemplateProps & Closable): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Sheet title="Real size" onClose={onClose}>
      <Group title={useRealSize(sizeOf(template.cells), template.material)}>
        <MaterialRows
          material={template.material}
          onChange={(material) => dispatch(changeMaterial(material))}
        />
        {template.material.pitchMm !== null && <UnitsRow />}
      </Group>
    </Sheet>
  );
}

export function TemplateSheets(props: TemplateSheetsProps): ReactNode {
  const dispatch = useAppDispatch();
  const { template, open, onOpen } = props;
  const onClose = (): void => onOpen(null);
  switch (open) {
    case 'actions':
      return <Actions {...props} />;
    case 'save':
      return (
        <NameSheet
          title="Save template"
          action="Save"
          name={template.name}
          onSubmit={(name) => dispatch(saveTemplate(name))}
          onClose={onClose}
        />
      );
    case 'image':
      return <ImageSheet style={template.style} onClose={onClose} />;
    case 'print':
      return <PrintSheet template={template} onClose={onClose} />;
    case 'material':
      return <MaterialSheet template={template} onClose={onClose} />;
  }
}
