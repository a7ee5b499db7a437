import { Duplex, PDFDocument, PrintScaling } from '@cantoo/pdf-lib';
import type { Page, Steps } from '../pattern/page';
import type { Pattern } from '../pattern/pattern';
import type { PrintOptions } from '../pattern/print-options';
import { Refusal } from '../pattern/refusal';
import { withThousands } from '../pattern/wording';
import type { Work } from '../pattern/work';
import { layOutPages, type LayoutTools } from './pages';
import { PdfFont } from './pdf/font';
import { pageWriter } from './pdf/page-writer';

export interface PrintTools extends LayoutTools {
  /** DejaVuSans.ttf */
  font: Uint8Array;
}

const MAX_PAGES = 2000;
const APP_NAME = 'Pixel Bead Pattern Maker';

/** pdf-lib pauses by itself between these stretches of saving. */
const SAVING_STRETCHES = 6;

function* reporting(fraction: number, steps: Steps): Work<void> {
  do yield fraction;
  while (!steps.next().done);
}

function* fillDocument(document: PDFDocument, pages: readonly Page[], fontFile: Uint8Array): Work<void> {
  const font = new PdfFont(document.context, fontFile);
  const writePage = pageWriter(document, font);
  // The font takes about as long as a page.
  const parts = pages.length + 1;
  for (const [done, page] of pages.entries()) yield* reporting(done / parts, writePage(page));
  yield* reporting(pages.length / parts, font.embed());
  yield 1;
}

/** Throws a `Refusal` where the layout cannot be made. */
export async function writePdf(
  pattern: Pattern,
  options: PrintOptions,
  tools: PrintTools,
): Promise<Uint8Array> {
  const pages = await layOutPages(pattern, options, tools);
  if (pages.length > MAX_PAGES) {
    throw new Refusal(
      `This would take ${withThousands(pages.length)} pages, and the limit is ${withThousands(MAX_PAGES)}. ` +
        'Print all colours together, or use larger boards.',
    );
  }
  const document = await PDFDocument.create();
  document.setTitle(pattern.name, { showInWindowTitleBar: true });
  document.setCreator(APP_NAME);
  document.setLanguage('en');
  const preferences = document.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setDuplex(Duplex.Simplex);

  await tools.run(fillDocument(document, pages, tools.font));
  const objectsPerTick = Math.ceil(document.context.largestObjectNumber / SAVING_STRETCHES);
  return document.save({ useObjectStreams: false, objectsPerTick });
}
