import type { ReactNode } from 'react';
import { layoutsFor } from '../../pattern/layouts';
import { craftOf, type Material } from '../../pattern/material';
import type { Layout } from '../../pattern/print-options';
import { capitalized } from '../../pattern/wording';
import { exportPdf, printTemplate, selectPrintOptions } from '../../state/output/printing';
import { Button } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/segmented';
import { ToggleRow } from '../../ui/controls/toggle';
import { Group } from '../../ui/layout/group';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { PaperRow } from '../shared/paper-row';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useSetting } from '../shared/use-setting';
import type { TemplateProps } from '../shared/with-template';
import { PagePreview } from './page-preview';

export function getLayoutName(layout: Layout, material: Material): string {
  const boards = capitalized(craftOf(material).board?.[1] ?? '');
  return {
    standard: '40 × 40 tiles',
    boards: material.pitchMm === null ? boards : `${boards}, actual size`,
    stitch: 'Stitch chart',
  }[layout];
}

export function PrintSheet({ template, onClose }: TemplateProps & Closable): ReactNode {
  const dispatch = useAppDispatch();
  const { layout } = useAppSelector(selectPrintOptions);
  const layouts = layoutsFor(template.material);
  const chosenLayout = useSetting('layout');
  const [mirrored, colorAtATime, blackAndWhite, showCodes] = [
    useSetting('mirrored'),
    useSetting('colorAtATime'),
    useSetting('blackAndWhite'),
    useSetting('showCodes'),
  ];
  const buttons = (
    <>
      <Button grow icon="print" label="Print" onPress={() => dispatch(printTemplate())} />
      <Button grow icon="file" tone="primary" label="Export PDF" onPress={() => dispatch(exportPdf())} />
    </>
  );
  return (
    <Sheet title="Print layout" onClose={onClose} footer={buttons}>
      {layouts.length > 1 && (
        <Segmented
          label="Layout"
          choices={layouts}
          getLabel={(choice) => getLayoutName(choice, template.material)}
          {...chosenLayout}
          value={layout}
        />
      )}
      <PagePreview template={template} />
      <Group
        note={
          layout === 'boards'
            ? 'Print at 100%, not “fit to page”, and check the ruler on the first sheet.'
            : undefined
        }
      >
        {layout === 'boards' && (
          <ToggleRow title="Mirrored" detail="For work that is turned over when it is done" {...mirrored} />
        )}
        {layout === 'boards' && <ToggleRow title="One colour at a time" {...colorAtATime} />}
        {layout === 'stitch' ? (
          <ToggleRow title="Black and white" {...blackAndWhite} />
        ) : (
          <ToggleRow title="Codes in the cells" {...showCodes} />
        )}
        <PaperRow />
      </Group>
    </Sheet>
  );
}
