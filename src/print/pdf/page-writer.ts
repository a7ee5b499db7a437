import { PDFName, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import type { Page, PageCanvas, Steps } from '../../pattern/page';
import type { PdfFont } from './font';
import { labelRowWriter } from './label-rows';
import {
  boxOperators,
  fillOperators,
  FONT_KEY,
  imageOperators,
  linesOperators,
  markOperators,
  polygonOperators,
  textOperators,
} from './operators';
import { writeImage, writeStream, type Entries } from './streams';

/** A content stream in the making, with the images and forms that it calls on. */
interface Content {
  operators: string[];
  objects: Record<string, PDFRef>;
}

/** Returns a function that draws a page at the end of the document. */
export function pageWriter(document: PDFDocument, font: PdfFont): (page: Page) => Steps {
  const { context } = document;
  const labelOperators = labelRowWriter(font);
  const stored = new Map<object | string, PDFRef>();
  const unwrittenImages: Steps[] = [];
  let content: Content;
  let pageBox: number[];

  function add(operators: string): void {
    content.operators.push(operators);
  }

  function resourceKey(ref: PDFRef): string {
    const key = `X${ref.objectNumber}`;
    content.objects[key] = ref;
    return key;
  }

  function resources(): Entries {
    return { Font: { [FONT_KEY]: font.ref }, XObject: content.objects };
  }

  function refFor(key: object | string): { ref: PDFRef; isNew: boolean } {
    const known = stored.get(key);
    const ref = known ?? context.nextRef();
    stored.set(key, ref);
    return { ref, isNew: !known };
  }

  function* writeForm(ref: PDFRef, drawing: Steps): Steps {
    const outer = content;
    content = { operators: [], objects: {} };
    yield* drawing;
    const form = { Type: 'XObject', Subtype: 'Form', BBox: pageBox, Resources: resources() };
    yield* writeStream(context, ref, [content.operators.join('\n')], form);
    content = outer;
  }

  const canvas: PageCanvas = {
    textWidth: (text) => font.widthOf(text),
    text: (text, start) => add(textOperators(font, text, start)),
    lines: (lines, pen) => add(linesOperators(lines, pen)),
    box: (place, fill, outline) => add(boxOperators(place, fill, outline)),
    polygon: (corners, color) => add(polygonOperators(corners, color)),
    fillCells: (grid, blocks, color) => add(fillOperators(grid, blocks, color)),
    markCells: (grid, cells, mark) => add(markOperators(grid, cells, mark)),
    labelRow: (grid, row, labels) => add(labelOperators(grid, row, labels)),
    image(pixels, place, smooth) {
      const { ref, isNew } = refFor(pixels);
      if (isNew) unwrittenImages.push(writeImage(context, ref, pixels, smooth));
      add(imageOperators(resourceKey(ref), place));
    },
    *repeated(key, drawing) {
      const { ref, isNew } = refFor(key);
      if (isNew) yield* writeForm(ref, drawing);
      add(`/${resourceKey(ref)} Do`);
    },
  };

  return function* writePage({ width, height, draw }) {
    pageBox = [0, 0, width, height];
    content = { operators: [`q 1 0 0 -1 0 ${height} cm`], objects: {} };
    yield* draw(canvas);
    add('Q');

    const contents = context.nextRef();
    yield* writeStream(context, contents, [content.operators.join('\n')]);
    for (const image of unwrittenImages.splice(0)) yield* image;
    const { node } = document.addPage([width, height]);
    node.set(PDFName.Contents, contents);
    node.set(PDFName.Resources, context.obj(resources()));
  };
}
