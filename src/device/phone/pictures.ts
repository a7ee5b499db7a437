import { ImageFormat } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Linking } from 'react-native';
import { SAMPLE_NAME, sampleAsset } from '../bundled-assets';
import type { DecodedPicture, Pictures } from '../device';
import { looksOpaque } from '../picture-format';
import { refuseOversizedPicture } from '../picture-limits';
import { decodePicture } from './decode-picture';
import { encodePixels } from './skia-pixels';
import { temporaryFile } from './temporary-files';

async function decodePicked({
  uri,
  width,
  height,
  fileSize,
  mimeType,
}: ImagePickerAsset): Promise<DecodedPicture> {
  try {
    refuseOversizedPicture(fileSize ?? 0, width * height);
    return await decodePicture(uri, { longSide: Math.max(width, height), mimeType: mimeType ?? '' });
  } finally {
    // The picker's copy still holds the photo's location.
    const copy = new File(uri);
    if (uri.startsWith('file:') && copy.exists) copy.delete();
  }
}

let shownFile: File | undefined;

export const phonePictures: Pictures = {
  async pick() {
    try {
      // At quality 1 the picker copies the original, with its alpha and profile.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
      return assets ? { name: assets[0].fileName ?? '', decode: () => decodePicked(assets[0]) } : 'cancelled';
    } catch (error) {
      if (/PERMISSION/.test((error as { code?: string }).code ?? '')) return 'denied';
      throw error;
    }
  },
  sample: () => ({
    name: SAMPLE_NAME,
    async decode() {
      const { localUri, uri } = await sampleAsset().downloadAsync();
      // In an Android release this is a drawable's name, which only expo-image, the loader for large pictures, can open.
      return decodePicture(localUri ?? uri, { longSide: Infinity, mimeType: 'image/jpeg' });
    },
  }),
  async decodeStored(bytes) {
    const file = temporaryFile('picture');
    try {
      file.write(bytes);
      return await decodePicture(file.uri, null);
    } finally {
      file.parentDirectory.delete();
    }
  },
  async show(pixels) {
    const opaque = looksOpaque(pixels);
    const file = temporaryFile(opaque ? 'shown.jpg' : 'shown.png');
    file.write(encodePixels(pixels, opaque ? ImageFormat.JPEG : ImageFormat.PNG));
    if (shownFile?.exists) shownFile.parentDirectory.delete();
    shownFile = file;
    return file.uri;
  },
  encodePng: async (pixels) => encodePixels(pixels, ImageFormat.PNG),
  openSystemSettings: () => Linking.openSettings(),
};
