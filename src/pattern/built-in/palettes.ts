import { fromHex } from '../color';
import type { CraftId } from '../crafts';
import { isCurrentSolid, type Palette, type PaletteColor } from '../palette';
import appleII from './apple-ii.json';
import artkalA from './artkal-a.json';
import artkalC from './artkal-c.json';
import artkalM from './artkal-m.json';
import artkalR from './artkal-r.json';
import artkalS from './artkal-s.json';
import c64 from './c64.json';
import dmc from './dmc.json';
import hamaMaxi from './hama-maxi.json';
import hamaMidi from './hama-midi.json';
import hamaMini from './hama-mini.json';
import lego from './lego.json';
import mard221 from './mard-221.json';
import mard291 from './mard-291.json';
import minecraft from './minecraft.json';
import nabbi from './nabbi.json';
import perler from './perler.json';
import zxSpectrum from './zx-spectrum.json';

type TableRow = Omit<PaletteColor, 'r' | 'g' | 'b' | 'enabled'> & { hex: string };

export interface BuiltInPalette extends Palette {
  /** What pure white and pure black become. */
  whiteCode: string;
  blackCode: string;
}

function builtIn(
  id: string,
  name: string,
  craft: CraftId,
  table: object[],
  whiteCode: string,
  blackCode: string,
): BuiltInPalette {
  let colors: PaletteColor[] | undefined;
  return {
    id,
    name,
    kind: 'builtin',
    sourceId: null,
    craft,
    updatedAt: '2027-01-07T00:00:00.000Z',
    whiteCode,
    blackCode,
    // Unpacked on first use, so that starting the app does not pay for 2,400 colours.
    get colors(): PaletteColor[] {
      colors ??= (table as TableRow[]).map(({ hex, ...row }) => ({
        ...row,
        ...fromHex(hex),
        enabled: isCurrentSolid(row),
      }));
      return colors;
    },
  };
}

export const BUILT_IN_PALETTES: readonly BuiltInPalette[] = [
  builtIn('hama-midi', 'Hama Midi', 'midi-beads', hamaMidi, '01', '18'),
  builtIn('hama-mini', 'Hama Mini', 'hama-mini-beads', hamaMini, '01', '18'),
  builtIn('hama-maxi', 'Hama Maxi', 'maxi-beads', hamaMaxi, '01', '18'),
  builtIn('perler', 'Perler', 'midi-beads', perler, '80-19001', '80-19018'),
  builtIn('artkal-s', 'Artkal S', 'midi-beads', artkalS, 'S01', 'S13'),
  builtIn('artkal-r', 'Artkal R', 'midi-beads', artkalR, 'R01', 'R13'),
  builtIn('artkal-c', 'Artkal C', 'artkal-mini-beads', artkalC, 'C01', 'C02'),
  builtIn('artkal-a', 'Artkal A', 'artkal-mini-beads', artkalA, 'A01', 'A02'),
  builtIn('artkal-m', 'Artkal M', 'artkal-mini-beads', artkalM, 'MH2', 'MH7'),
  builtIn('nabbi', 'Nabbi', 'midi-beads', nabbi, '15', '01'),
  builtIn('mard-221', 'MARD 221', 'mard-mini-beads', mard221, 'H2', 'H7'),
  builtIn('mard-291', 'MARD 291', 'mard-mini-beads', mard291, 'H2', 'H7'),
  builtIn('lego', 'LEGO', 'bricks', lego, '1', '26'),
  builtIn('dmc', 'DMC', 'cross-stitch', dmc, 'B5200', '310'),
  builtIn('minecraft', 'Minecraft', 'blocks', minecraft, 'B83', 'C-BK'),
  builtIn('c64', 'C64', 'pixels', c64, '1', '0'),
  builtIn('zx-spectrum', 'ZX Spectrum', 'pixels', zxSpectrum, '15', '0'),
  builtIn('apple-ii', 'Apple II', 'pixels', appleII, '15', '0'),
];

export function findBuiltIn(id: string | null): BuiltInPalette | undefined {
  return BUILT_IN_PALETTES.find((palette) => palette.id === id);
}
