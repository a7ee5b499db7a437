import { encodeUtf8 } from '../../src/formats/text';
import type { ExchangeFormat } from '../../src/pattern/crafts';
import type { Palette } from '../../src/pattern/palette';
import type { Pattern } from '../../src/pattern/pattern';
import { freshPrintOptions, type PrintOptions } from '../../src/pattern/print-options';
import { shoppingList } from '../../src/pattern/shopping';
import type { Request } from './request';

interface Output {
  extension: string;
  bytes: Uint8Array;
}

async function lmi(pattern: Pattern): Promise<Output> {
  const { writeLmi } = await import('../../src/formats/lmi/write-lmi');
  return { extension: 'lmi', bytes: encodeUtf8(writeLmi(pattern)) };
}

async function png(pattern: Pattern): Promise<Output> {
  const { writeCellsPng } = await import('../../src/formats/cells-png');
  return { extension: 'png', bytes: writeCellsPng(pattern, 1) };
}

async function csv(pattern: Pattern, stock: Palette): Promise<Output> {
  const { writeShoppingCsv } = await import('../../src/formats/shopping-list');
  return { extension: 'csv', bytes: encodeUtf8(writeShoppingCsv(pattern, shoppingList(pattern, stock))) };
}

async function pdf(pattern: Pattern, typed: Partial<PrintOptions>): Promise<Output> {
  const { writePdf } = await import('../../src/print/write-pdf');
  const { nodePrintTools } = await import('../node/print-tools');
  const { region = null } = new Intl.Locale(new Intl.NumberFormat().resolvedOptions().locale);
  const options = { ...freshPrintOptions(region), ...typed };
  return { extension: 'pdf', bytes: await writePdf(pattern, options, nodePrintTools()) };
}

async function exchange(format: ExchangeFormat, pattern: Pattern, stock: Palette): Promise<Output> {
  const { EXCHANGE_FILES, writeExchange } = await import('../../src/formats/exchange/write-exchange');
  return {
    extension: EXCHANGE_FILES[format].extension,
    bytes: await writeExchange(format, pattern, { stock }),
  };
}

/** Each writer is loaded on demand, so that a run does not wait for the libraries of the others. */
export function writeOutput(pattern: Pattern, { format, print }: Request, stock: Palette): Promise<Output> {
  switch (format) {
    case 'lmi':
      return lmi(pattern);
    case 'png':
      return png(pattern);
    case 'csv':
      return csv(pattern, stock);
    case 'pdf':
      return pdf(pattern, print);
    default:
      return exchange(format, pattern, stock);
  }
}
