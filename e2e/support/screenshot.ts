import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Point } from '../../src/pattern/geometry';

/** Takes a screenshot and returns a function that reads its grey level, 0 to 255, at a point. */
export async function captureGreyLevels(page: Page): Promise<(point: Point) => number> {
  const { data, info } = await sharp(await page.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return ({ x, y }) => data[Math.floor(y) * info.width + Math.floor(x)];
}
