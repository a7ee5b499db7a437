import { EMPTY } from '../pattern/cells';
import type { Pixels } from '../pattern/geometry';
import type { Work } from '../pattern/work';
import type { Inks } from './inks';

/** The nearest colour by √(2Δr² + 4Δg² + 3Δb²), with Floyd–Steinberg dithering. */
export function* classic({ width, height, data }: Pixels, inks: Inks): Work<Int16Array> {
  const cells = new Int16Array(width * height).fill(EMPTY);
  const errors = new Float64Array((width + 2) * (height + 1) * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const cell = y * width + x;
      if (data[cell * 4 + 3] < 128) continue;
      const at = (y * (width + 2) + x + 1) * 3;
      const [r, g, b] = [0, 1, 2].map((c) => Math.min(255, Math.max(0, data[cell * 4 + c] + errors[at + c])));
      let least = Infinity;
      inks.colors.forEach((ink, index) => {
        const distance =
          2 * (r - ink.r) * (r - ink.r) + 4 * (g - ink.g) * (g - ink.g) + 3 * (b - ink.b) * (b - ink.b);
        if (distance >= least) return;
        least = distance;
        cells[cell] = index;
      });
      const ink = inks.colors[cells[cell]];
      [r - ink.r, g - ink.g, b - ink.b].forEach((difference, c) => {
        const sixteenth = (difference * (inks.dither / 100)) / 16;
        const below = at + (width + 2) * 3 + c;
        errors[at + 3 + c] += 7 * sixteenth;
        errors[below - 3] += 3 * sixteenth;
        errors[below] += 5 * sixteenth;
        errors[below + 3] += sixteenth;
      });
    }
    yield (y + 1) / height;
  }
  return cells;
}
