import sharp from 'sharp';
import type { Pixels } from '../../src/pattern/geometry';
import { onOneLine } from '../../src/pattern/wording';
import { finish } from '../../src/pattern/work';
import { LETTERING_SIZE } from '../../src/print/lettering';
import type { PrintTools } from '../../src/print/write-pdf';
import { readChartFont } from './load-graphics';

/** sharp reads its text as Pango markup. */
function asMarkup(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

async function drawText(text: string, heightPx: number): Promise<Pixels> {
  // sharp refuses text that leaves no ink.
  if (!/[^\p{C}\p{Z}\p{Default_Ignorable_Code_Point}]/u.test(text)) {
    return { width: 1, height: heightPx, data: new Uint8Array(4 * heightPx) };
  }
  const font = `sans ${LETTERING_SIZE * heightPx}`;
  const { data: ink, info } = await sharp({
    text: { text: asMarkup(onOneLine(text)), font, dpi: 72, rgba: true },
  })
    .resize({ height: heightPx, withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const data = new Uint8Array(4 * info.width * heightPx);
  data.set(ink, 4 * info.width * Math.floor((heightPx - info.height) / 2));
  return { width: info.width, height: heightPx, data };
}

export function nodePrintTools(): PrintTools {
  return { font: readChartFont(), drawText, run: async (work) => finish(work) };
}
