import type { SkCanvas, SkShader } from '@shopify/react-native-skia';
import type { Point, Rect } from '../../pattern/geometry';
import { drawPixels, imageFromPixels, type Graphics } from '../graphics';

/** A texture atlas with one square tile per label, sampled by the cell shader. */
export interface LabelAtlas {
  shader: SkShader;
  tileSize: number;
  /** Each labelled colour's tile, by colour index. */
  slots: ReadonlyMap<number, Point>;
}

const MAX_TILE_SIZE = 128;
const MAX_ATLAS_SIZE = 1400;
const LABEL_HEIGHT = 0.58;
const LABEL_WIDTH = 0.7;
/** Half of DejaVu's cap height, as a fraction of the font size. */
const CENTER_TO_BASELINE = 0.36;

export function drawLabel(
  { Skia, typeface }: Graphics,
  canvas: SkCanvas,
  label: string,
  box: Rect,
  color: string,
): void {
  const font = Skia.Font(typeface, box.height);
  const widthPerSize =
    font.getGlyphWidths(font.getGlyphIDs(label)).reduce((sum, width) => sum + width, 0) / box.height;
  const size = Math.min(LABEL_HEIGHT * box.height, (LABEL_WIDTH * box.width) / widthPerSize);
  font.setSize(size);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawText(
    label,
    box.x + (box.width - size * widthPerSize) / 2,
    box.y + box.height / 2 + CENTER_TO_BASELINE * size,
    paint,
    font,
  );
  paint.dispose();
  font.dispose();
}

/** `labels` is by colour index; empty ones get no tile. */
export function buildLabelAtlas(graphics: Graphics, labels: readonly string[]): LabelAtlas {
  const labelled = labels.flatMap((label, index) => (label ? [index] : []));
  const tilesPerRow = Math.max(1, Math.ceil(Math.sqrt(labelled.length)));
  const tileSize = Math.min(MAX_TILE_SIZE, Math.floor(MAX_ATLAS_SIZE / tilesPerRow));
  const slots = new Map(
    labelled.map((index, slotIndex) => [
      index,
      { x: slotIndex % tilesPerRow, y: Math.floor(slotIndex / tilesPerRow) },
    ]),
  );
  const atlasPixels = drawPixels(
    graphics,
    { width: tilesPerRow * tileSize, height: tilesPerRow * tileSize },
    (canvas) => {
      slots.forEach(({ x, y }, index) =>
        drawLabel(
          graphics,
          canvas,
          labels[index],
          { x: x * tileSize, y: y * tileSize, width: tileSize, height: tileSize },
          'white',
        ),
      );
    },
  );
  const { TileMode, FilterMode, MipmapMode } = graphics;
  const image = imageFromPixels(graphics, atlasPixels);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  image.dispose();
  return { shader, tileSize, slots };
}
