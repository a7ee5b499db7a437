import './ascii-decoder';
import { create, type Font, type Subset } from '@cantoo/fontkit';
import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import type { Steps } from '../../pattern/page';
import { writeStream } from './streams';

/** PDF measures glyphs in thousandths of the font size. */
export const GLYPH_UNITS = 1000;

/** Six capitals and a plus sign mark a font as a subset. */
const FONT_NAME = 'CHARTS+DejaVuSans';
const SYMBOLIC_FLAG = 4;
const CAP_HEIGHT = 729;
const STEM_WIDTH = 80;
const MOST_CMAP_ENTRIES = 100;

interface Character {
  id: number;
  hex: string;
  width: number;
}

function hex16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/**
 * The chart font, cut down to the characters used. pdf-lib's own embedder shapes each string, which is slow
 * without a JIT and brings in ligatures that the preview would not show.
 */
export class PdfFont {
  readonly ref: PDFRef;
  private readonly context: PDFContext;
  private readonly font: Font;
  private readonly subset: Subset;
  private readonly characters = new Map<number, Character>();

  constructor(context: PDFContext, file: Uint8Array) {
    this.context = context;
    this.ref = context.nextRef();
    this.font = create(file) as Font;
    this.subset = this.font.createSubset();
  }

  /** At a font size of 1. */
  widthOf(text: string): number {
    let width = 0;
    for (let at = 0; at < text.length; at++) width += this.character(text.charCodeAt(at)).width;
    return width / GLYPH_UNITS;
  }

  /** A hexadecimal string, so no character of the text can mean anything to a PDF reader. */
  encode(text: string): string {
    let hex = '';
    for (let at = 0; at < text.length; at++) hex += this.character(text.charCodeAt(at)).hex;
    return `<${hex}>`;
  }

  /** Call once, after the last page. */
  *embed(): Steps {
    const { context } = this;
    const fileRef = context.nextRef();
    const unicodeRef = context.nextRef();
    const file = this.subset.encode();
    yield;
    yield* writeStream(context, fileRef, [file], { Length1: file.length });
    yield* writeStream(context, unicodeRef, [this.unicodeMap()]);
    const glyphs = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDToGIDMap: 'Identity',
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: this.describe(fileRef),
      W: Array.from(this.characters.values()).flatMap(({ id, width }) => [id, [width]]),
    });
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(glyphs)],
      ToUnicode: unicodeRef,
    });
    context.assign(this.ref, font);
  }

  private scaled(length: number): number {
    return Math.round((length * GLYPH_UNITS) / this.font.unitsPerEm);
  }

  private character(code: number): Character {
    const known = this.characters.get(code);
    if (known) return known;
    const glyph = this.font.glyphForCodePoint(code);
    if (!glyph) throw new Error(`The chart font has no character U+${hex16(code)}.`);
    const id = this.subset.includeGlyph(glyph);
    const character = { id, hex: hex16(id), width: this.scaled(glyph.advanceWidth) };
    this.characters.set(code, character);
    return character;
  }

  private describe(fileRef: PDFRef): PDFRef {
    const { bbox, ascent, descent } = this.font;
    const descriptor = this.context.obj({
      Type: 'FontDescriptor',
      FontName: FONT_NAME,
      Flags: SYMBOLIC_FLAG,
      FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY].map((edge) => this.scaled(edge)),
      ItalicAngle: 0,
      Ascent: this.scaled(ascent),
      Descent: this.scaled(descent),
      CapHeight: CAP_HEIGHT,
      StemV: STEM_WIDTH,
      FontFile2: fileRef,
    });
    return this.context.register(descriptor);
  }

  /** What lets a reader select, search and track the text (ISO 32000-1, 9.10.3). */
  private unicodeMap(): string {
    const entries = Array.from(this.characters, ([code, { hex }]) => `<${hex}> <${hex16(code)}>`);
    const lines = [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ];
    while (entries.length > 0) {
      const block = entries.splice(0, MOST_CMAP_ENTRIES);
      lines.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
    }
    return [...lines, 'endcmap CMapName currentdict /CMap defineresource pop end end'].join('\n');
  }
}
