import { CRAFTS, type ExchangeFormat } from '../../pattern/crafts';
import { craftOf } from '../../pattern/material';
import type { Palette } from '../../pattern/palette';
import type { Pattern } from '../../pattern/pattern';
import { Refusal } from '../../pattern/refusal';
import { encodeUtf8 } from '../text';
import { writeOxs, type DoneCells } from './oxs';
import { writeBrickLinkList, writeRebrickableList } from './part-lists';
import { writeSchem } from './schem';

interface ExchangeFile {
  label: string;
  /** Without a dot. */
  extension: string;
  mimeType: string;
  subtractsStock?: boolean;
}

interface ExchangeExtras {
  /** Subtracted from part lists. */
  stock?: Palette | null;
  /** Marked as stitched in OXS. */
  done?: DoneCells | null;
}

export const EXCHANGE_FILES: Record<ExchangeFormat, ExchangeFile> = {
  oxs: { label: 'OXS stitch chart', extension: 'oxs', mimeType: 'application/xml' },
  bricklink: {
    label: 'BrickLink wanted list',
    extension: 'xml',
    mimeType: 'application/xml',
    subtractsStock: true,
  },
  rebrickable: {
    label: 'Rebrickable part list',
    extension: 'csv',
    mimeType: 'text/csv',
    subtractsStock: true,
  },
  schem: { label: 'Minecraft schematic', extension: 'schem', mimeType: 'application/octet-stream' },
};

function checkCraft(format: ExchangeFormat, { material }: Pattern): void {
  const craft = craftOf(material);
  const fitting = Object.values(CRAFTS).filter(({ exchangeFormats }) => exchangeFormats.includes(format));
  if (fitting.includes(craft)) return;
  const expectedCrafts = fitting.map(({ name }) => `"${name}"`).join(' or ');
  throw new Refusal(
    `The ${EXCHANGE_FILES[format].label} is for the craft ${expectedCrafts}, and this template's is "${craft.name}".`,
  );
}

export async function writeExchange(
  format: ExchangeFormat,
  pattern: Pattern,
  { stock = null, done = null }: ExchangeExtras = {},
): Promise<Uint8Array> {
  checkCraft(format, pattern);
  switch (format) {
    case 'oxs':
      return encodeUtf8(writeOxs(pattern, stock, done));
    case 'bricklink':
      return encodeUtf8(writeBrickLinkList(pattern, stock));
    case 'rebrickable':
      return encodeUtf8(writeRebrickableList(pattern, stock));
    case 'schem':
      return writeSchem(pattern);
  }
}
