import { onOneLine } from '../pattern/wording';
import { encodeUtf8 } from './text';

const FALLBACK_NAME = 'Pattern';
/** File systems allow 255 bytes; the rest is for the extension and a browser's " (2)". */
const MAX_NAME_BYTES = 200;

/** What Windows forbids, and what has a meaning in the `file:` addresses that phones share files by. */
const RESERVED_CHARACTERS = /[<>:"/\\|?*#%]/g;
/** Marks that reorder text can disguise an extension, and half a surrogate pair cannot be encoded. */
const HIDDEN_CHARACTER = /^[\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** A file name that every system accepts. `extension` has no dot. */
export function fileNameFor(name: string, extension: string): string {
  let kept = '';
  for (const character of onOneLine(name.replace(RESERVED_CHARACTERS, ' '))) {
    if (encodeUtf8(kept + character).length > MAX_NAME_BYTES) break;
    if (!HIDDEN_CHARACTER.test(character)) kept += character;
  }
  const base = kept.replace(/^[-. ]+|[. ]+$/g, '') || FALLBACK_NAME;
  return `${WINDOWS_DEVICE.test(base) ? '_' : ''}${base}.${extension}`;
}
