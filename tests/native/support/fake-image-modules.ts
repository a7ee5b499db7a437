import { ImageFormat, Skia, type SkImage, type SkRect } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { writeCacheFile } from './cache-files';

// Fakes of the parts of expo-image and expo-image-manipulator that the app calls, implemented with Skia.

/** Native objects that have been created and not released. */
export const unreleasedObjects = new Set<FakeSharedObject>();

let savedFileCount = 0;

class FakeSharedObject {
  constructor(public image: SkImage) {
    unreleasedObjects.add(this);
  }

  release(): void {
    unreleasedObjects.delete(this);
  }
}

function decodeFile(uri: string): SkImage {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new File(uri).bytesSync()));
  if (!image) throw new Error(`Cannot decode ${uri}.`);
  return image;
}

function copyArea(image: SkImage, area: SkRect, scale: number): SkImage {
  const target = Skia.XYWHRect(0, 0, Math.round(area.width * scale), Math.round(area.height * scale));
  const surface = Skia.Surface.Make(target.width, target.height);
  if (!surface) throw new Error(`Cannot allocate a ${target.width} × ${target.height} surface.`);
  surface.getCanvas().clear(Skia.Color('transparent'));
  surface.getCanvas().drawImageRect(image, area, target, Skia.Paint());
  return surface.makeImageSnapshot();
}

class FakeImageRef extends FakeSharedObject {
  get width(): number {
    return this.image.width();
  }

  get height(): number {
    return this.image.height();
  }

  async saveAsync({ format }: { format: string }): Promise<{ uri: string }> {
    const bytes = this.image.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG);
    return writeCacheFile(`ImageManipulator/${savedFileCount++}.${format}`, bytes);
  }
}

class FakeContext extends FakeSharedObject {
  crop(area: Record<'originX' | 'originY' | 'width' | 'height', number>): this {
    this.image = copyArea(this.image, Skia.XYWHRect(area.originX, area.originY, area.width, area.height), 1);
    return this;
  }

  async renderAsync(): Promise<FakeImageRef> {
    return new FakeImageRef(this.image);
  }
}

export const fakeImageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (source: string | FakeImageRef): FakeContext =>
      new FakeContext(typeof source === 'string' ? decodeFile(source) : source.image),
  },
};

let diskCacheFile: File | undefined;

export const fakeExpoImage = {
  Image: {
    async loadAsync(uri: string, limits: { maxWidth: number; maxHeight: number }): Promise<FakeImageRef> {
      const image = decodeFile(uri);
      diskCacheFile = writeCacheFile('image-cache/entry', new File(uri).bytesSync());
      const scale = Math.min(1, limits.maxWidth / image.width(), limits.maxHeight / image.height());
      return new FakeImageRef(copyArea(image, Skia.XYWHRect(0, 0, image.width(), image.height()), scale));
    },
    clearDiskCache: async (): Promise<void> => diskCacheFile?.delete(),
  },
};
