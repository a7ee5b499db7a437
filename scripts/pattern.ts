import { EMPTY } from '../src/pattern/cells';
import { reportingFailure } from './node/command';
import { userPath } from './node/files';
import { choosePalette } from './pattern/choose-palette';
import { makePattern } from './pattern/make-pattern';
import { OutputFolder } from './pattern/output-folder';
import { readRequest } from './pattern/request';
import { USAGE } from './pattern/usage';
import { writeOutput } from './pattern/write-output';

async function main(): Promise<void> {
  const request = readRequest(process.argv.slice(2));
  if (request === 'help') return console.log(USAGE);
  const palette = await choosePalette(request);
  const folder = new OutputFolder(userPath(request.out), [...request.files, request.palette].map(userPath));

  for (const file of request.files) {
    const path = userPath(file);
    const say = (note: string): void => console.error(`${file}: ${note}`);
    await reportingFailure(async () => {
      const pattern = await makePattern(path, request, palette, say);
      if (pattern.cells.every((row) => row.every((cell) => cell === EMPTY))) say('Every cell is empty.');
      const { extension, bytes } = await writeOutput(pattern, request, palette);
      console.log(folder.write(path, extension, bytes, say));
    }, file);
  }
}

void reportingFailure(main);
