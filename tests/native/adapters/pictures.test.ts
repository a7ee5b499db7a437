import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { Bitmap, DecodedPicture, PictureSource } from '../../../src/device/device';
import { phonePictures } from '../../../src/device/phone/pictures';
import { createBitmap, createGradientBitmap } from '../../support/test-pictures';
import { clearCache, listCacheFileNames, writeCacheFile } from '../support/cache-files';
import { unreleasedObjects } from '../support/fake-image-modules';

type FakeModules = typeof import('../support/fake-image-modules');

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image', () => jest.requireActual<FakeModules>('../support/fake-image-modules').fakeExpoImage);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual<FakeModules>('../support/fake-image-modules').fakeImageManipulator,
);

const SMALL_PICTURE = createGradientBitmap(8, 6);
const WIDE_PICTURE = createGradientBitmap(8192, 4);

async function createAsset(pixels: Bitmap): Promise<ImagePickerAsset> {
  const { uri, size } = writeCacheFile('ImagePicker/copy.png', await phonePictures.encodePng(pixels));
  const { width, height } = pixels;
  return { uri, width, height, fileName: 'Cat.png', fileSize: size, mimeType: 'image/png' };
}

async function pickAndDecode(asset: ImagePickerAsset): Promise<DecodedPicture> {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const picture = await ((await phonePictures.pick()) as PictureSource).decode();
  await picture.cleanCopy;
  return picture;
}

beforeEach(() => {
  clearCache();
  unreleasedObjects.clear();
});

describe('pick', () => {
  it('reports a cancelled picker', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await phonePictures.pick()).toBe('cancelled');
  });

  it('reports a denied permission', async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    expect(await phonePictures.pick()).toBe('denied');
  });

  it('rethrows other errors', async () => {
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('Failed to read picked image'));
    await expect(phonePictures.pick()).rejects.toThrow('Failed to read picked image');
  });

  it('offers a picture that was picked while the activity was destroyed', async () => {
    const assets = [await createAsset(SMALL_PICTURE)];
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });
    const source = await new Promise<PictureSource>((resolve) => phonePictures.onOffered?.(resolve));
    expect(source.name).toBe('Cat.png');
  });
});

describe('decode', () => {
  it('reassembles a picture that spans several batches of strips', async () => {
    const expected = createGradientBitmap(2000, 1100);
    const { pixels } = await pickAndDecode(await createAsset(expected));
    expect(Buffer.compare(pixels.data, expected.data)).toBe(0);
  });

  it('downscales the long side to 4096 pixels', async () => {
    const { pixels } = await pickAndDecode(await createAsset(WIDE_PICTURE));
    expect([pixels.width, pixels.height]).toEqual([4096, 2]);
  });

  it('returns a clean copy that decodes to the same pixels', async () => {
    const { cleanCopy } = await pickAndDecode(await createAsset(SMALL_PICTURE));
    const { pixels } = await phonePictures.decodeStored((await cleanCopy) as Uint8Array);
    expect([...pixels.data]).toEqual([...SMALL_PICTURE.data]);
  });

  it.each([
    ['250 megapixels', { width: 20_000, height: 20_000 }],
    ['200 MB', { fileSize: 200_000_001 }],
  ])('rejects a picture over %s', async (limit, metadata) => {
    const asset = { ...(await createAsset(SMALL_PICTURE)), ...metadata };
    await expect(pickAndDecode(asset)).rejects.toThrow(`over the limit of ${limit}`);
  });

  it('rejects a corrupt file and deletes it', async () => {
    const { uri } = writeCacheFile('ImagePicker/corrupt.png', 'not a picture');
    await expect(pickAndDecode({ uri, width: 0, height: 0 })).rejects.toThrow('It is damaged');
    expect(listCacheFileNames()).toEqual([]);
  });

  describe.each([
    ['a small picture', SMALL_PICTURE],
    ['a downscaled picture', WIDE_PICTURE],
  ])('after %s', (_, pixels) => {
    it('leaves no file in the cache', async () => {
      await pickAndDecode(await createAsset(pixels));
      expect(listCacheFileNames()).toEqual([]);
    });

    it('releases every native image', async () => {
      await pickAndDecode(await createAsset(pixels));
      expect(unreleasedObjects.size).toBe(0);
    });
  });
});

describe('show', () => {
  it('deletes the previously displayed file', async () => {
    const previousUri = await phonePictures.show(SMALL_PICTURE);
    const currentUri = await phonePictures.show(SMALL_PICTURE);
    expect([new File(previousUri).exists, new File(currentUri).exists]).toEqual([false, true]);
  });

  it('uses PNG for a transparent picture', async () => {
    expect(await phonePictures.show(createBitmap(4, 4, () => [0, 0, 0, 0]))).toMatch(/\.png$/);
  });
});
