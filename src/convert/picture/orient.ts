import { orientSize, unorientPoint, type Orientation } from '../../pattern/orientation';
import { createBitmap, type Bitmap } from './bitmap';

export function orientBitmap(bitmap: Bitmap, orientation: Orientation): Bitmap {
  const { width, height } = orientSize(bitmap, orientation);
  const getSourceIndex = (x: number, y: number): number => {
    const center = unorientPoint({ x: x + 0.5, y: y + 0.5 }, bitmap, orientation);
    return Math.floor(center.y) * bitmap.width + Math.floor(center.x);
  };
  const origin = getSourceIndex(0, 0);
  const strideX = getSourceIndex(1, 0) - origin;
  const strideY = getSourceIndex(0, 1) - origin;
  const oriented = createBitmap(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      oriented.words[y * width + x] = bitmap.words[origin + x * strideX + y * strideY];
  }
  return oriented;
}
