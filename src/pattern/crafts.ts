export const CRAFT_IDS = [
  'midi-beads',
  'hama-mini-beads',
  'perler-mini-beads',
  'artkal-mini-beads',
  'mard-mini-beads',
  'maxi-beads',
  'bricks',
  'cross-stitch',
  'blocks',
  'pixels',
] as const;
export type CraftId = (typeof CRAFT_IDS)[number];

/** A choice within a craft that decides which colours exist: the LEGO part, or the face of a block on show. */
export const VARIANTS = ['plate', 'tile', 'round-plate', 'round-tile', 'wall', 'floor'] as const;
export type Variant = (typeof VARIANTS)[number];

export const VARIANT_NAMES: Record<Variant, string> = {
  plate: 'Plate',
  tile: 'Tile',
  'round-plate': 'Round plate',
  'round-tile': 'Round tile',
  wall: 'Wall',
  floor: 'Floor',
};

export const BOTTOM_UP_VARIANTS: readonly (Variant | null)[] = ['wall'];

export type ExchangeFormat = 'oxs' | 'bricklink' | 'rebrickable' | 'schem';

export type Noun = readonly [one: string, many: string];

export interface BoardChoice {
  label: string;
  /** Cells along a board's side; null where the work is not split into boards. */
  boardCells: number | null;
  /** Centre to centre; null where a cell has no physical size. */
  pitchMm: number | null;
}

export interface Craft {
  name: string;
  group: string;
  piece: Noun;
  /** What the work is split into; null on cloth and on screen. */
  board: Noun | null;
  /** The first is the default. */
  boardChoices: readonly BoardChoice[];
  /** Worked on cloth: the pitch is given as a count, and a pack's reach depends on count and strands. */
  onCloth: boolean;
  /** How it is sold. `fixed` sizes are rules, the others estimates that the user can change. */
  pack: { noun: Noun; size: number; fixed: boolean } | null;
  dot: 'bead' | 'stud' | 'block' | 'plain';
  variants: { label: string; choices: readonly Variant[] } | null;
  exchangeFormats: readonly ExchangeFormat[];
  /** Held together only by its neighbours, so loose pieces fall off. */
  ironed: boolean;
  /** Charts of this craft are read by symbol even where codes would fit. */
  alwaysSymbols: boolean;
}

export const MM_PER_INCH = 25.4;

function squareBoard(boardCells: number, pitchMm: number | null): BoardChoice {
  return { label: `${boardCells} × ${boardCells}`, boardCells, pitchMm };
}

const PLAIN = {
  board: null,
  onCloth: false,
  pack: null,
  dot: 'plain',
  variants: null,
  exchangeFormats: [],
  ironed: false,
  alwaysSymbols: false,
} as const;

function fuseBeads(name: string, boardCells: number, pitchMm: number): Craft {
  return {
    ...PLAIN,
    name,
    group: 'Fuse beads',
    piece: ['bead', 'beads'],
    board: ['board', 'boards'],
    boardChoices: [squareBoard(boardCells, pitchMm)],
    pack: { noun: ['bag', 'bags'], size: 1000, fixed: false },
    dot: 'bead',
    ironed: true,
  };
}

export const CRAFTS: Record<CraftId, Craft> = {
  'midi-beads': fuseBeads('Midi beads, 5 mm', 29, 5),
  'hama-mini-beads': fuseBeads('Hama Mini beads', 57, 2.5),
  'perler-mini-beads': fuseBeads('Perler Mini beads', 56, 2.689),
  'artkal-mini-beads': fuseBeads('Artkal beads, 2.6 mm', 50, 2.812),
  'mard-mini-beads': fuseBeads('MARD beads, 2.6 mm', 52, 2.77),
  'maxi-beads': fuseBeads('Maxi beads, 10 mm', 16, 10),
  bricks: {
    ...PLAIN,
    name: 'Bricks',
    group: 'Bricks',
    piece: ['stud', 'studs'],
    board: ['plate', 'plates'],
    boardChoices: [16, 32, 48].map((studs) => squareBoard(studs, 8)),
    pack: { noun: ['part', 'parts'], size: 1, fixed: true },
    dot: 'stud',
    variants: { label: '1 × 1 part', choices: ['plate', 'tile', 'round-plate', 'round-tile'] },
    exchangeFormats: ['bricklink', 'rebrickable'],
  },
  'cross-stitch': {
    ...PLAIN,
    name: 'Cross stitch',
    group: 'Cross stitch',
    piece: ['stitch', 'stitches'],
    boardChoices: [14, 11, 16, 18, 22].map((count) => ({
      label: `${count} count`,
      boardCells: null,
      pitchMm: MM_PER_INCH / count,
    })),
    onCloth: true,
    pack: { noun: ['skein', 'skeins'], size: 1500, fixed: false },
    exchangeFormats: ['oxs'],
    alwaysSymbols: true,
  },
  blocks: {
    ...PLAIN,
    name: 'Block game',
    group: 'Block games',
    piece: ['block', 'blocks'],
    board: ['chunk', 'chunks'],
    boardChoices: [squareBoard(16, null)],
    pack: { noun: ['stack', 'stacks'], size: 64, fixed: true },
    dot: 'block',
    variants: { label: 'Build as', choices: ['wall', 'floor'] },
    exchangeFormats: ['schem'],
  },
  pixels: {
    ...PLAIN,
    name: 'Pixels on a screen',
    group: 'Computer colours',
    piece: ['pixel', 'pixels'],
    boardChoices: [{ label: 'Screen', boardCells: null, pitchMm: null }],
  },
};
