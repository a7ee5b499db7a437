import { renderChartImage } from '../../drawing/image/chart-image';
import { renderPatternImage } from '../../drawing/image/pattern-image';
import { writeCellsPng } from '../../formats/cells-png';
import { writeLmi } from '../../formats/lmi/write-lmi';
import { writeShoppingCsv, writeShoppingText } from '../../formats/shopping-list';
import type { Style } from '../../pattern/options';
import type { Template } from '../../pattern/template';
import { noticeShown } from '../activity/slice';
import { createTask, type Task, type TaskContext } from '../activity/task';
import { shareFile, type FileKind } from '../files';
import { loadGraphics } from '../graphics';
import { requireTemplate, selectShoppingItems } from '../template/selectors';

const PNG: FileKind = { extension: 'png', mimeType: 'image/png' };

type Writer = (template: Template, context: TaskContext) => string | Uint8Array | Promise<Uint8Array>;

/** Shares a file named after the open template. */
export function exportTemplate(kind: FileKind, write: Writer, nameSuffix = ''): Task {
  return createTask(`Couldn't make the ${kind.extension.toUpperCase()} file`, async (context) => {
    const template = requireTemplate(context.getState());
    context.showBusy(`Making the ${kind.extension.toUpperCase()} file`);
    await shareFile(context, template.name + nameSuffix, kind, await write(template, context));
  });
}

export function exportLmi(): Task {
  return exportTemplate({ extension: 'lmi', mimeType: 'application/octet-stream' }, (template) =>
    writeLmi(template),
  );
}

export function saveImage(style: Style, withChart: boolean): Task {
  return exportTemplate(PNG, async (template, { dispatch, run, services: { device } }) => {
    const graphics = await dispatch(loadGraphics());
    return device.pictures.encodePng(
      await run(
        renderPatternImage(graphics, { ...template, style }, withChart ? device.drawing.drawText : null),
      ),
    );
  });
}

export function savePixelPerCell(): Task {
  return exportTemplate(PNG, (template) => writeCellsPng(template, 1));
}

export function saveChartImage(): Task {
  const write: Writer = async (template, { dispatch, run, services: { device } }) =>
    device.pictures.encodePng(
      await run(renderChartImage(await dispatch(loadGraphics()), template, device.drawing.drawText)),
    );
  return exportTemplate(PNG, write, ' colour chart');
}

export function shareShoppingCsv(): Task {
  const write: Writer = (template, { getState }) =>
    writeShoppingCsv(template, selectShoppingItems(getState()));
  return exportTemplate({ extension: 'csv', mimeType: 'text/csv' }, write, ' shopping list');
}

export function shareShoppingText(): Task {
  return createTask("Couldn't share the list", async ({ dispatch, getState, services }) => {
    const template = requireTemplate(getState());
    const outcome = await services.device.documents.shareText(
      writeShoppingText(template, selectShoppingItems(getState()), template.bought),
    );
    if (outcome === 'copied')
      dispatch(
        noticeShown({
          tone: 'success',
          title: 'The list is copied',
          detail: 'Paste it into a message or a note.',
        }),
      );
  });
}
