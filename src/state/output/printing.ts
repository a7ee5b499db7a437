import { layoutsFor } from '../../pattern/layouts';
import type { PrintOptions } from '../../pattern/print-options';
import type { Template } from '../../pattern/template';
import { createTask, type Task, type TaskContext } from '../activity/task';
import { createOutgoingFile, type FileKind } from '../files';
import { createAppSelector } from '../root';
import { selectSettings } from '../settings/slice';
import { requireTemplate } from '../template/selectors';
import { templateExported } from '../template/slice';
import { exportTemplate } from './exports';

const PDF: FileKind = { extension: 'pdf', mimeType: 'application/pdf' };

/** The print settings, falling back to the standard layout if the stored one does not apply to the craft. */
export const selectPrintOptions = createAppSelector(
  [selectSettings, (state) => state.template.current?.material],
  (settings, material): PrintOptions =>
    material && layoutsFor(material).includes(settings.layout)
      ? settings
      : { ...settings, layout: 'standard' },
);

async function makePdf(
  template: Template,
  { dispatch, getState, run, services }: TaskContext,
): Promise<Uint8Array> {
  const { drawing } = services.device;
  const [{ writePdf }, font] = await Promise.all([import('../../print/write-pdf'), drawing.readChartFont()]);
  dispatch(templateExported());
  return writePdf(template, selectPrintOptions(getState()), {
    font,
    run,
    drawText: async (text, height) => drawing.drawText(text, height),
  });
}

export function exportPdf(): Task {
  return exportTemplate(PDF, makePdf);
}

export function printTemplate(): Task {
  return createTask("Couldn't print", async (context) => {
    const template = requireTemplate(context.getState());
    context.showBusy('Preparing the pages');
    const pdf = await makePdf(template, context);
    context.showBusy(null);
    await context.services.device.documents.print(createOutgoingFile(template.name, PDF, pdf));
  });
}
