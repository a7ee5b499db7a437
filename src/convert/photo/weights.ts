/** What Photo weighs against a cell's squared error as seen from afar. */
export interface Weights {
  /** For each unit of the cell's own colour difference. */
  closeUp: number;
  /** For its square, which stops a far-off ink from being dotted about. */
  speckle: number;
  /** For following the picture's small rises and dips in lightness. */
  relief: number;
  /** For a cell that no neighbour shares a colour with. */
  lone: number;
  /** How many of its nearest inks a cell chooses among. */
  options: number;
}

const UNDITHERED: Weights = { closeUp: 50, speckle: 0, relief: 0.5, lone: 75, options: 8 };
const BARELY_DITHERED: Weights = { closeUp: 16, speckle: 0.6, relief: 0.5, lone: 50, options: 8 };
const HALF_DITHERED: Weights = { closeUp: 2.7, speckle: 0.12, relief: 0.18, lone: 12.5, options: 10 };
const FULLY_DITHERED: Weights = { closeUp: 0.85, speckle: 0.012, relief: 0.02, lone: 4.9, options: 16 };

export function weightsFor(dither: number): Weights {
  if (dither === 0) return UNDITHERED;
  const end = dither < 50 ? BARELY_DITHERED : FULLY_DITHERED;
  const share = Math.abs(dither - 50) / 50;
  const weight = (name: keyof Weights): number =>
    HALF_DITHERED[name] + share * (end[name] - HALF_DITHERED[name]);
  return {
    closeUp: weight('closeUp'),
    speckle: weight('speckle'),
    relief: weight('relief'),
    lone: weight('lone'),
    options: Math.round(weight('options')),
  };
}
