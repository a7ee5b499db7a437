import { SAMPLE_NAME, sampleAsset } from '../bundled-assets';
import type { Pictures, PictureSource } from '../device';
import { looksOpaque } from '../picture-format';
import { chooseFile } from './choose-file';
import { bytesOf, decodePicture, encodePicture } from './picture-codec';

function sourceOf(file: File): PictureSource {
  return { name: file.name, decode: () => decodePicture(file, true) };
}

let shownAddress = '';

export const browserPictures: Pictures = {
  async pick() {
    const file = await chooseFile('image/*');
    return file ? sourceOf(file) : 'cancelled';
  },
  sample: () => ({
    name: SAMPLE_NAME,
    decode: async () => decodePicture(await (await fetch(sampleAsset().uri)).blob(), true),
  }),
  decodeStored: (bytes) => decodePicture(new Blob([bytes as Uint8Array<ArrayBuffer>]), false),
  async show(pixels) {
    const encoded = await encodePicture(pixels, looksOpaque(pixels) ? 'image/jpeg' : 'image/png');
    URL.revokeObjectURL(shownAddress);
    shownAddress = URL.createObjectURL(encoded);
    return shownAddress;
  },
  encodePng: async (pixels) => bytesOf(await encodePicture(pixels, 'image/png')),
  onOffered(listener) {
    const listening = new AbortController();
    const take = (event: Event, transfer: DataTransfer | null): void => {
      const file = transfer?.files[0];
      if (!file) return;
      event.preventDefault();
      listener(sourceOf(file));
    };
    addEventListener('dragover', (event) => event.preventDefault(), listening);
    addEventListener('drop', (event) => take(event, event.dataTransfer), listening);
    document.addEventListener('paste', (event) => take(event, event.clipboardData), listening);
    return () => listening.abort();
  },
};
