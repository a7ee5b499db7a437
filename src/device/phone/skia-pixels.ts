import {
  AlphaType,
  ColorType,
  Skia,
  type ImageFormat,
  type SkColorFilter,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import { strFromU8 } from 'fflate';
import type { Bitmap } from '../device';
import { JPEG_QUALITY } from '../picture-format';

const RGBA = { alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };

export function requireAllocated<Value>(value: Value | null): Value {
  if (!value) throw new Error('There is not enough memory for a picture of this size.');
  return value;
}

function readAndDisposeImage(image: SkImage): Bitmap {
  const size = { width: image.width(), height: image.height() };
  const data = image.readPixels(0, 0, { ...size, ...RGBA });
  image.dispose();
  return { ...size, data: requireAllocated(data) as Uint8Array };
}

export function readAndDisposeSurface(surface: SkSurface): Bitmap {
  surface.flush();
  const pixels = readAndDisposeImage(surface.makeImageSnapshot());
  surface.dispose();
  return pixels;
}

/** The matrix is the product of CSS Color 4's linear Display P3 to XYZ and XYZ to linear sRGB. */
function createP3ToSrgbFilter(): SkColorFilter {
  const { ColorFilter } = Skia;
  const primaries = ColorFilter.MakeMatrix(
    [
      [1.22494, -0.22494, 0, 0, 0],
      [-0.04206, 1.04206, 0, 0, 0],
      [-0.01964, -0.07864, 1.09828, 0, 0],
      [0, 0, 0, 1, 0],
    ].flat(),
  );
  return ColorFilter.MakeCompose(
    ColorFilter.MakeLinearToSRGBGamma(),
    ColorFilter.MakeCompose(primaries, ColorFilter.MakeSRGBToLinearGamma()),
  );
}

function hasColorProfile(png: Uint8Array): boolean {
  const [header] = strFromU8(png.subarray(0, 1024), true).split('IDAT');
  return /iCCP|cICP/.test(header);
}

export function decodePngToSrgb(png: Uint8Array): Bitmap {
  const image = requireAllocated(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png)));
  if (!hasColorProfile(png)) return readAndDisposeImage(image);
  // `readPixels` ignores profiles, and the only surface that applies them is a Display P3 one.
  const surface = requireAllocated(
    Skia.Surface.MakeOffscreen(image.width(), image.height(), { colorSpace: 'display-p3' }),
  );
  const paint = Skia.Paint();
  paint.setColorFilter(createP3ToSrgbFilter());
  surface.getCanvas().clear(Skia.Color('transparent'));
  surface.getCanvas().drawImage(image, 0, 0, paint);
  image.dispose();
  return readAndDisposeSurface(surface);
}

export function encodePixels({ width, height, data }: Bitmap, format: ImageFormat): Uint8Array {
  // The native `fromBytes` reads from the start of the buffer, whatever the view's offset.
  const bytes = Skia.Data.fromBytes(data.byteOffset === 0 ? data : data.slice());
  const image = requireAllocated(Skia.Image.MakeImage({ width, height, ...RGBA }, bytes, width * 4));
  const encoded = image.encodeToBytes(format, 100 * JPEG_QUALITY);
  image.dispose();
  bytes.dispose();
  return requireAllocated(encoded);
}
