import { writePaletteFile } from '../src/formats/palette/write-palette-file';
import { Refusal } from '../src/pattern/refusal';
import { parseCommandLine, reportingFailure } from './node/command';
import { userPath } from './node/files';
import { readPalette } from './node/read-palette';

const USAGE = `Usage: npm run -s palette -- FILE

Prints what the app would import from a palette file, as palette/1 JSON.
FILE is palette/1 JSON, delimited text, GIMP .gpl, Lospec .hex or JASC .pal.`;

function main(): void {
  const { values, positionals } = parseCommandLine({
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Refusal(USAGE);
  console.log(writePaletteFile(readPalette(userPath(positionals[0]))).trimEnd());
}

void reportingFailure(main);
