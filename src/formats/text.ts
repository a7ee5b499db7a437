import { Refusal } from '../pattern/refusal';
import { onOneLine, shortened } from '../pattern/wording';

const BYTES_PER_MB = 1_000_000;
const MAX_QUOTED_LENGTH = 30;

const NOT_UTF8 =
  'This file is not UTF-8 text. Save it again with the encoding UTF-8 (in a spreadsheet, as "CSV UTF-8").';

export function checkFileSize(size: number, maxBytes: number): void {
  if (size > maxBytes)
    throw new Refusal(`This file is too large: the limit is ${maxBytes / BYTES_PER_MB} MB.`);
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(NOT_UTF8);
  }
}

/** A file's text without its byte-order mark, and with `\n` for every kind of line end. */
export function readText(bytes: Uint8Array, maxBytes: number): string {
  checkFileSize(bytes.length, maxBytes);
  const text = decodeUtf8(bytes);
  // Latin letters in UTF-16 are also valid UTF-8, with a NUL beside each.
  if (text.includes('\0')) throw new Refusal(NOT_UTF8);
  if (text.trim() === '') throw new Refusal('This file is empty.');
  return text.replace(/\r\n?/g, '\n');
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export interface Line {
  /** Counted from 1, blank lines included. */
  number: number;
  text: string;
}

/** The lines that are not blank, trimmed. */
export function filledLines(text: string): Line[] {
  const lines: Line[] = [];
  text.split('\n').forEach((line, index) => {
    const trimmed = line.trim();
    if (trimmed !== '') lines.push({ number: index + 1, text: trimmed });
  });
  return lines;
}

/** A value from a file, cut to fit in a message. */
export function quoted(value: string): string {
  const text = onOneLine(value.slice(0, 4 * MAX_QUOTED_LENGTH));
  const start = shortened(text, MAX_QUOTED_LENGTH);
  return `"${start}${start === text ? '' : '…'}"`;
}
