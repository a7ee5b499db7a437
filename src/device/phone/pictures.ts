import { ImageFormat } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Linking } from 'react-native';
import { SAMPLE_NAME, sampleAsset } from '../bundled-assets';
import type { DecodedPicture, Pictures, PictureSource } from '../device';
import { looksOpaque } from '../picture-format';
import { refuseOversizedPicture } from '../picture-limits';
import { decodePicture } from './decode-picture';
import { encodePixels } from './skia-pixels';
import { createTemporaryFile, deleteTemporaryFile } from './temporary-files';

async function decodePickedAsset(asset: ImagePickerAsset): Promise<DecodedPicture> {
  const { uri, width, height, fileSize, mimeType } = asset;
  try {
    refuseOversizedPicture(fileSize ?? 0, width * height);
    return await decodePicture(uri, { longSide: Math.max(width, height), mimeType: mimeType ?? '' });
  } finally {
    // The picker's copy contains the photo's location metadata.
    const copy = new File(uri);
    if (uri.startsWith('file:') && copy.exists) copy.delete();
  }
}

function toPictureSource(asset: ImagePickerAsset): PictureSource {
  return { name: asset.fileName ?? '', decode: () => decodePickedAsset(asset) };
}

/** Android may destroy the activity while the picker is open, and `pick` then never resolves. */
async function recoverPickedPicture(listener: (source: PictureSource) => void): Promise<void> {
  // If recovery fails, the Workspace is unchanged and the user can pick again.
  const result = await getPendingResultAsync().catch(() => null);
  if (result && 'assets' in result && result.assets) listener(toPictureSource(result.assets[0]));
}

let displayedFile: File | undefined;

export const phonePictures: Pictures = {
  async pick() {
    try {
      // At quality 1 the picker copies the original, with its alpha channel and colour profile.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
      return assets ? toPictureSource(assets[0]) : 'cancelled';
    } catch (error) {
      if (/PERMISSION/.test((error as { code?: string }).code ?? '')) return 'denied';
      throw error;
    }
  },
  onOffered(listener) {
    void recoverPickedPicture(listener);
    // The pending result can be read only once, so it is delivered even after unsubscribing.
    return () => undefined;
  },
  sample: () => ({
    name: SAMPLE_NAME,
    async decode() {
      const { localUri, uri } = await sampleAsset().downloadAsync();
      // In an Android release `localUri` is a drawable name. Only expo-image opens that, and `longSide` selects it.
      return decodePicture(localUri ?? uri, { longSide: Infinity, mimeType: 'image/jpeg' });
    },
  }),
  async decodeStored(bytes) {
    const file = createTemporaryFile('picture');
    try {
      file.write(bytes);
      return await decodePicture(file.uri, null);
    } finally {
      deleteTemporaryFile(file);
    }
  },
  async show(pixels) {
    const isOpaque = looksOpaque(pixels);
    const file = createTemporaryFile(isOpaque ? 'displayed.jpg' : 'displayed.png');
    file.write(encodePixels(pixels, isOpaque ? ImageFormat.JPEG : ImageFormat.PNG));
    if (displayedFile) deleteTemporaryFile(displayedFile);
    displayedFile = file;
    return file.uri;
  },
  encodePng: async (pixels) => encodePixels(pixels, ImageFormat.PNG),
  openSystemSettings: () => Linking.openSettings(),
};
