import { BUILT_IN_PALETTES } from '../../src/pattern/built-in/palettes';
import { COLUMNS, ROWS } from '../../src/pattern/cells';
import { CRAFT_IDS, VARIANTS } from '../../src/pattern/crafts';
import { UNITS } from '../../src/pattern/material';
import { FRESH_OPTIONS, METHODS, STYLES } from '../../src/pattern/options';
import { LAYOUTS, PAPER_SIZES } from '../../src/pattern/print-options';
import { FORMATS } from './request';

export const PALETTE_IDS = BUILT_IN_PALETTES.map(({ id }) => id).join(', ');

export const USAGE = `Usage: npm run -s pattern -- FILE... --out DIR [options]

Turns each picture or LMI file into DIR/<base name>.<extension>, as the app would.
Options left out take the app's fresh-install defaults.

  --format NAME        ${FORMATS.join(', ')} (default lmi)
  --palette ID|FILE    a built-in palette or a palette file (default ${FRESH_OPTIONS.paletteId})
  --craft NAME         the craft, in place of the palette's own
  --variant NAME       ${VARIANTS.join(', ')}
  --board-size N       cells along a board or plate, ${COLUMNS.min} to ${COLUMNS.max} (default: the craft's)
  --title TEXT         the pattern's name (default: the file's base name)

Converting a picture:
  --columns N          ${COLUMNS.min} to ${COLUMNS.max} (default ${FRESH_OPTIONS.columns}, or a sprite's own width)
  --rows N             ${ROWS.min} to ${ROWS.max} (default: from the picture's shape)
  --method NAME        ${METHODS.join(', ')} (default ${FRESH_OPTIONS.method})
  --dither 0-100       0 is off (default ${FRESH_OPTIONS.ditherStrength}; automatic turns it off for drawings)
  --colours N|auto|all the most colours to use (default ${FRESH_OPTIONS.colorLimit})
  --within-stock       use no more of a colour than the palette file's quantity

PDF:
  --layout NAME        ${LAYOUTS.join(', ')} (default ${LAYOUTS[0]})
  --paper NAME         ${PAPER_SIZES.join(', ')} (default: by the system's region)
  --units NAME         ${UNITS.join(', ')} (default: by the system's region)
  --style NAME         ${STYLES.join(', ')} (default ${FRESH_OPTIONS.style})
  --grid-every N       cells between heavy lines in the standard layout
  --no-codes           leave codes and symbols out of the cells
  --mirrored           boards: swap left and right
  --colour-at-a-time   boards: a page for each colour
  --black-and-white    stitch: black symbols on white

Palettes: ${PALETTE_IDS}
Crafts: ${CRAFT_IDS.join(', ')}`;
