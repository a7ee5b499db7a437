import Papa from 'papaparse';

const LINE_END = '\r\n';
const BYTE_ORDER_MARK = '\ufeff';

/** RFC 4180 text. A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function writeCsv(rows: (string | number)[][]): string {
  const text = Papa.unparse(rows, { newline: LINE_END, escapeFormulae: true }) + LINE_END;
  // Excel reads UTF-8 only after a mark; plain ASCII goes without, since some importers trip over it.
  return /[\u0080-\uffff]/.test(text) ? BYTE_ORDER_MARK + text : text;
}
