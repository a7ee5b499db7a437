import type { Documents, OutgoingFile } from '../device';
import { chooseFile } from './choose-file';

const DOWNLOAD_GRACE_MS = 60_000;

async function addressOf(file: OutgoingFile): Promise<string> {
  const parts: Blob[] = [];
  await file.write((bytes) => parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  return URL.createObjectURL(new Blob(parts, { type: file.mimeType }));
}

async function download(file: OutgoingFile): Promise<'downloaded'> {
  const href = await addressOf(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return 'downloaded';
}

// No event says when a PDF's print dialog has closed, so each frame stays until the next print.
let printFrame: HTMLIFrameElement | undefined;

async function print(pdf: OutgoingFile): Promise<void> {
  // Browsers on Android cannot show a PDF. They hand it to a viewer, which prints it.
  if (!navigator.pdfViewerEnabled) return void (await download(pdf));
  if (printFrame) URL.revokeObjectURL(printFrame.src);
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    src: await addressOf(pdf),
    title: pdf.name,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  printFrame = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const browserDocuments: Documents = {
  async pick() {
    const file = await chooseFile('');
    if (!file) return null;
    const read = async (start: number, length: number): Promise<Uint8Array> =>
      new Uint8Array(await file.slice(start, start + length).arrayBuffer());
    return { name: file.name, size: file.size, read };
  },
  share: download,
  async shareText(text) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'offered';
  },
  print,
};
