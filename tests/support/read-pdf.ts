import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';

/** In points from the page's top left; `y` is the baseline. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PdfPage {
  width: number;
  height: number;
  items: PdfText[];
  /** All the items, with single spaces between them. */
  text: string;
}

/** Opens the file with Mozilla's PDF.js, which fails on any fault that it would otherwise step over. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // PDF.js takes over the buffer that it is given.
  const document = await getDocument({ data: new Uint8Array(bytes), stopAtErrors: true }).promise;
  try {
    return await read(document);
  } finally {
    await document.destroy();
  }
}

export function readEachPage<Result>(
  bytes: Uint8Array,
  read: (page: PDFPageProxy) => Promise<Result>,
): Promise<Result[]> {
  return withPdf(bytes, async (document) => {
    const results: Result[] = [];
    for (let number = 1; number <= document.numPages; number++)
      results.push(await read(await document.getPage(number)));
    return results;
  });
}

export function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  return readEachPage(bytes, async (page) => {
    const { width, height } = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items.flatMap((item) => {
      if (!('str' in item) || item.str.trim() === '') return [];
      const [x, y] = item.transform.slice(4);
      return { text: item.str, x, y: height - y, width: item.width, height: item.height };
    });
    return { width, height, items, text: items.map(({ text }) => text.trim()).join(' ') };
  });
}
