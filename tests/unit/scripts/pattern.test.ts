import sharp from 'sharp';
import { expect, test } from 'vitest';
import { writeLmi } from '../../../src/formats/lmi/write-lmi';
import { cellsBy, patternOf } from '../../support/patterns';
import { readPdf } from '../../support/read-pdf';
import { drawn, Workspace } from './workspace';

const HALVES = await drawn(16, 16, (x) => (x < 8 ? [0, 0, 0, 255] : [255, 255, 255, 255]))
  .png()
  .toBuffer();
const CLEAR = await drawn(10, 10, () => [0, 0, 0, 0])
  .png()
  .toBuffer();
const STOCK = 'code,name,hex,quantity\nK,Black,#000000,100\nW,White,#FFFFFF,100\n';

function lmiIn(paletteId: string): string {
  return writeLmi(
    patternOf(
      cellsBy(8, 2, (x) => x % 3),
      paletteId,
    ),
  );
}

test('turns a picture into LMI, with paths from where the user is', () => {
  const workspace = new Workspace({ 'in/halves.png': HALVES, 'two.csv': STOCK });
  expect(workspace.run('pattern in/halves.png --out new/out --palette two.csv --dither 0')).toMatchObject({
    status: 0,
    stderr: '',
  });
  const header = 'LMI 1\nsize 16 16\npalette two\ncolor 0 K #000000\ncolor 1 W #FFFFFF\n';
  expect(workspace.text('new/out/halves.lmi')).toBe(header + '0 0 0 0 0 0 0 0 1 1 1 1 1 1 1 1\n'.repeat(16));
});

test('clamps a typed size as the app does, and writes a pixel a cell', async () => {
  const workspace = new Workspace({ 'halves.png': HALVES });
  workspace.run('pattern halves.png --out out --columns 200 --rows 20 --format png');
  expect(await sharp(workspace.bytes('out/halves.png')).metadata()).toMatchObject({ width: 128, height: 20 });
});

test.each([
  ['pdf --layout boards', 'hama-midi', 'fox.pdf', '%PDF-'],
  ['csv', 'perler', 'fox.csv', '80-19001,White (P01),#EAEFEE,6,'],
  ['oxs', 'dmc', 'fox.oxs', 'number="DMC B5200"'],
  ['bricklink --variant tile', 'lego', 'fox.xml', '<ITEMID>3070b</ITEMID>'],
  ['rebrickable', 'lego', 'fox.csv', '3024,15,6'],
  ['schem --variant floor', 'minecraft', 'fox.schem', '\x1f\x8b\x08'],
])('turns LMI into %s', (format, paletteId, output, content) => {
  const workspace = new Workspace({ 'fox.lmi': lmiIn(paletteId) });
  expect(workspace.run(`pattern fox.lmi --out . --format ${format}`)).toMatchObject({
    status: 0,
    stderr: '',
  });
  expect(workspace.bytes(output).toString('latin1')).toContain(content);
});

test('--title sets the name inside the output file', async () => {
  const workspace = new Workspace({ 'fox.lmi': lmiIn('lego') });
  workspace.run('pattern fox.lmi --out . --format pdf --title Mum&Dad/2');
  const [cover] = await readPdf(new Uint8Array(workspace.bytes('fox.pdf')));
  expect(cover.items[0].text).toBe('Mum&Dad/2');
});

test('--board-size sets the board size of the printout', async () => {
  const workspace = new Workspace({ 'fox.lmi': lmiIn('lego') });
  workspace.run('pattern fox.lmi --out . --format pdf --board-size 48');
  const [cover] = await readPdf(new Uint8Array(workspace.bytes('fox.pdf')));
  expect(cover.text).toContain('Plates of 48 × 48');
});

test('reports each bad input without a stack trace, and still writes the others', () => {
  const workspace = new Workspace({
    'cut.png': HALVES.subarray(0, 70),
    'bad.txt': 'LMI 1\nsize 8\npalette',
    'good.png': HALVES,
  });
  const { status, stderr } = workspace.run('pattern cut.png gone.png bad.txt good.png --out out');
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringMatching(/^cut.png: Couldn't open this image/),
    expect.stringMatching(/^gone.png: .*no such file/),
    expect.stringMatching(/^bad.txt: Line 2/),
  ]);
  expect(workspace.list('out')).toEqual(['good.lmi']);
});

test.each([
  ['--palette hamma', 'neither a file nor a built-in palette: hama-midi,'],
  ['--format schem', 'is for the craft "Block game"'],
  ['--palette lego --variant floor', 'which has plate, tile'],
  ['--palette dmc --board-size 29', 'which has no boards'],
])('refuses %s', (flags, message) => {
  const result = new Workspace({ 'halves.png': HALVES }).run(`pattern halves.png --out out ${flags}`);
  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(message) });
});

test('loses no file to a shared base name', () => {
  const workspace = new Workspace({
    'a/fox.lmi': lmiIn('dmc'),
    'b/fox.lmi': lmiIn('lego'),
    'out/fox.lmi': 'old',
  });
  const { stderr } = workspace.run('pattern a/fox.lmi b/fox.lmi --out out');
  expect(stderr).toMatch(/^b\/fox.lmi: .*fox-2.lmi/);
  expect([workspace.text('out/fox.lmi'), workspace.text('out/fox-2.lmi')]).toEqual([
    lmiIn('dmc'),
    lmiIn('lego'),
  ]);
});

test.each(['png', 'csv'])('never writes a %s over a file that it reads', (format) => {
  const workspace = new Workspace({ 'fox.png': HALVES, 'fox.csv': STOCK });
  workspace.run(`pattern fox.png --out . --palette fox.csv --format ${format}`);
  expect(workspace.list('.')).toEqual([`fox-2.${format}`, 'fox.csv', 'fox.png']);
  expect([workspace.bytes('fox.png'), workspace.text('fox.csv')]).toEqual([HALVES, STOCK]);
});

test('says when a result is empty, or the stock too small', () => {
  const workspace = new Workspace({ 'clear.png': CLEAR, 'halves.png': HALVES, 'two.csv': STOCK });
  expect(
    workspace.run('pattern clear.png halves.png --out out --palette two.csv --within-stock'),
  ).toMatchObject({
    status: 0,
    stderr: 'clear.png: Every cell is empty.\nhalves.png: The stock is not enough: 56 beads missing.\n',
  });
});
