import { previewPage } from '../../drawing/page-preview';
import type { Pattern } from '../../pattern/pattern';
import type { PrintOptions } from '../../pattern/print-options';
import { runInSlices, type Runner } from '../../pattern/work';
import { layOutPages } from '../../print/pages';
import { loadGraphics } from '../graphics';
import type { Thunk } from '../root';
import { toPngDataUri } from '../thumbnail';

export interface PageRequest {
  pattern: Pattern;
  options: PrintOptions;
  /** Zero-based, clamped to the last page. */
  index: number;
  widthPx: number;
  signal: AbortSignal;
  /** Called after layout, before the page is rendered. */
  onPageCount: (count: number) => void;
}

/** Renders one print page to a PNG data URI. */
export function drawPagePreview({
  pattern,
  options,
  index,
  widthPx,
  signal,
  onPageCount,
}: PageRequest): Thunk<Promise<string>> {
  return async (dispatch, _, { device }) => {
    const run: Runner = (work) => runInSlices(work, { pause: device.pause, signal });
    const pages = await layOutPages(pattern, options, { run, drawText: device.drawing.drawText });
    onPageCount(pages.length);
    const pixels = await run(
      previewPage(await dispatch(loadGraphics()), pages[Math.min(index, pages.length - 1)], widthPx),
    );
    return toPngDataUri(await device.pictures.encodePng(pixels));
  };
}
