import type * as SkiaLibrary from '@shopify/react-native-skia';
import type { Pixels, Size } from '../pattern/geometry';

export type SkiaApi = Pick<
  typeof SkiaLibrary,
  'Skia' | 'AlphaType' | 'ColorType' | 'FilterMode' | 'MipmapMode' | 'PaintStyle' | 'StrokeCap' | 'TileMode'
>;

/** Handed to drawing code, because in a browser Skia cannot be imported until its engine has downloaded. */
export interface Graphics extends SkiaApi {
  /** DejaVu Sans, the font of the printed charts. */
  typeface: SkiaLibrary.SkTypeface;
}

export function makeGraphics<Library extends SkiaApi>(
  library: Library,
  font: Uint8Array,
): Library & Graphics {
  const { Skia } = library;
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(font));
  if (!typeface) throw new Error('The chart font could not be read.');
  return { ...library, typeface };
}

export function imageFromPixels(
  { Skia, AlphaType, ColorType }: Graphics,
  { width, height, data }: Pixels,
): SkiaLibrary.SkImage {
  const layout = { width, height, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const image = Skia.Image.MakeImage(layout, Skia.Data.fromBytes(data), width * 4);
  if (!image) throw new Error('There is not enough memory to draw this.');
  return image;
}

/** Draws on a new transparent surface in memory. */
export function drawPixels(
  graphics: Graphics,
  { width, height }: Size,
  draw: (canvas: SkiaLibrary.SkCanvas) => void,
): Pixels {
  const { Skia, AlphaType, ColorType } = graphics;
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory to draw this.');
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    const image = surface.makeImageSnapshot();
    const data = image.readPixels(0, 0, {
      width,
      height,
      alphaType: AlphaType.Unpremul,
      colorType: ColorType.RGBA_8888,
    });
    image.dispose();
    if (!data) throw new Error('The drawing could not be read back.');
    return { width, height, data: data as Uint8Array };
  } finally {
    surface.dispose();
  }
}
