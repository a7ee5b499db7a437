import { gzipSync } from 'fflate';
import { Int16, Int32, write } from 'nbtify';
import { EMPTY, sizeOf, type Cells } from '../../pattern/cells';
import type { Pattern } from '../../pattern/pattern';
import { colorsInUse, tableByCell } from '../colors-in-use';
import { idsOf } from './color-ids';

const SCHEMATIC_VERSION = 2;
/** Minecraft 1.20. Later games upgrade older data. */
const DATA_VERSION = 3463;
const AIR = 'minecraft:air';
const AIR_NUMBER = 0;
const VARINT_BASE = 128;

/** Logs and pillars need no state: they stand upright by default, which shows their side in a wall and their top in a floor. */
function blockState(id: string): string {
  const state = id.includes(':') ? id : `minecraft:${id}`;
  // Leaves decay away from a trunk unless they count as placed by a player.
  return state.endsWith('_leaves') ? `${state}[persistent=true]` : state;
}

/** Two bytes of varint reach 16,383, far above the size of any palette. */
function blockData(layers: Cells, numbers: readonly number[]): Int8Array {
  const bytes = new Int8Array(2 * layers.length * layers[0].length);
  let length = 0;
  for (const row of layers) {
    for (let x = 0; x < row.length; x++) {
      let number = row[x] === EMPTY ? AIR_NUMBER : numbers[row[x]];
      if (number >= VARINT_BASE) {
        bytes[length++] = VARINT_BASE + (number % VARINT_BASE);
        number = Math.floor(number / VARINT_BASE);
      }
      bytes[length++] = number;
    }
  }
  return bytes.subarray(0, length);
}

/** A Sponge schematic. A wall reads correctly from the south; a floor has its first row to the north. */
export async function writeSchem(pattern: Pattern): Promise<Uint8Array> {
  const used = colorsInUse(pattern);
  const states = idsOf(used, 'block').map(blockState);
  const palette = [...new Set([AIR, ...states])];
  const numbers = tableByCell(used, (place) => palette.indexOf(states[place]));
  const { columns, rows } = sizeOf(pattern.cells);
  const isFloor = pattern.material.variant === 'floor';
  const schematic = {
    Version: new Int32(SCHEMATIC_VERSION),
    DataVersion: new Int32(DATA_VERSION),
    Metadata: { Name: pattern.name },
    Width: new Int16(columns),
    Height: new Int16(isFloor ? 1 : rows),
    Length: new Int16(isFloor ? rows : 1),
    Offset: new Int32Array(3),
    PaletteMax: new Int32(palette.length),
    Palette: Object.fromEntries(palette.map((state, number) => [state, new Int32(number)])),
    // The game counts height upwards, so a wall starts with its bottom row.
    BlockData: blockData(isFloor ? pattern.cells : [...pattern.cells].reverse(), numbers),
    BlockEntities: [],
  };
  // nbtify's own gzip needs CompressionStream, which phones lack.
  const nbt = await write(schematic, { rootName: 'Schematic', endian: 'big', compression: null });
  return gzipSync(nbt, { level: 1, mtime: 0 });
}
