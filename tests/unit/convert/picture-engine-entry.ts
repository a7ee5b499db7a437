import type { Cells } from '../../../src/pattern/cells';
import type { Size } from '../../../src/pattern/geometry';
import { METHODS } from '../../../src/pattern/options';
import type { PictureFacts } from '../../../src/pattern/picture';
import { convertPixels, getFacts } from './picture-support';

const ADJUSTMENTS = {
  brightness: 7,
  contrast: 13,
  saturation: -21,
  background: { fromEdges: true, taps: [], tolerance: 25 },
};

/** Runs inside each JavaScript engine under test. */
export function main(pictures: (Size & { data: number[] })[]): { facts: PictureFacts; patterns: Cells[] }[] {
  return pictures.map((picture) => {
    const pixels = { ...picture, data: Uint8Array.from(picture.data) };
    const patterns = METHODS.map(
      (method) => convertPixels(pixels, { options: { method }, adjustments: ADJUSTMENTS }).cells,
    );
    return { facts: getFacts(pixels), patterns };
  });
}
