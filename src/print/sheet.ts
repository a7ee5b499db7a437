import type { Rgb } from '../pattern/color';
import { clamp, type Pixels, type Point } from '../pattern/geometry';
import type { PageCanvas, Text } from '../pattern/page';
import { LETTERING_SIZE, type Lettering } from './lettering';

export interface TextStyle {
  size: number;
  color: Rgb;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Longer text is narrowed, then shrunk as far as `minSize`, and only then cut short. */
  maxWidth?: number;
  minSize?: number;
}

/** A page canvas that takes text in any script and keeps it within bounds. */
export interface Sheet extends PageCanvas {
  /** What a cell shows, by colour index. */
  labels: readonly string[];
  hasLongLabels: boolean;
  write(text: string, at: Point, style: TextStyle): void;
}

const NARROWEST = 0.75;
const ELLIPSIS = '…';
const ALIGNMENT = { left: 0, center: 0.5, right: 1 };
const ROUNDING = 0.01;

export function fitted(text: string, unitWidth: number, style: TextStyle): Text {
  const { color, bold, maxWidth = Infinity, minSize = 0 } = style;
  const squeeze = clamp(maxWidth / (unitWidth * style.size), { min: NARROWEST, max: 1 });
  const size = clamp(maxWidth / (unitWidth * NARROWEST), { min: minSize, max: style.size });
  return { text, size, color, squeeze, bold };
}

function leftPart({ width, height, data }: Pixels, keptWidth: number): Pixels {
  const kept = new Uint8Array(4 * keptWidth * height);
  for (let y = 0; y < height; y++) {
    kept.set(data.subarray(4 * y * width, 4 * (y * width + keptWidth)), 4 * y * keptWidth);
  }
  return { width: keptWidth, height, data: kept };
}

export function makeSheet(canvas: PageCanvas, lettering: Lettering, labels: readonly string[]): Sheet {
  function textWidth(text: string): number {
    const picture = lettering.get(text);
    return picture ? picture.width / (picture.height * LETTERING_SIZE) : canvas.textWidth(text);
  }

  function startOf(text: string, unitWidth: number): string {
    let end = 0;
    for (let used = 0; end < text.length; end++) {
      used += canvas.textWidth(text[end]);
      if (used > unitWidth) break;
    }
    return text.slice(0, end).trimEnd();
  }

  /** Returns the point where the picture ends. */
  function paste(picture: Pixels, { size, squeeze }: Text, { x, y }: Point): Point {
    const height = size / LETTERING_SIZE;
    const width = (squeeze * height * picture.width) / picture.height;
    canvas.image(picture, { x, y: y - height / 2, width, height }, true);
    return { x: x + width, y };
  }

  function write(text: string, at: Point, style: TextStyle): void {
    if (text === '') return;
    const { align = 'left', maxWidth = Infinity } = style;
    const unitWidth = textWidth(text);
    const line = fitted(text, unitWidth, style);
    const scale = line.size * line.squeeze;
    const start = { x: at.x - ALIGNMENT[align] * Math.min(maxWidth, unitWidth * scale), y: at.y };
    const picture = lettering.get(text);

    if (unitWidth * scale <= maxWidth + ROUNDING) {
      if (picture) paste(picture, line, start);
      else canvas.text(line, start);
      return;
    }
    const room = maxWidth / scale - canvas.textWidth(ELLIPSIS);
    if (picture) {
      const part = leftPart(picture, Math.max(1, Math.floor((picture.width * room) / unitWidth)));
      canvas.text({ ...line, text: ELLIPSIS }, paste(part, line, start));
    } else {
      canvas.text({ ...line, text: startOf(text, room) + ELLIPSIS }, start);
    }
  }

  return { ...canvas, labels, hasLongLabels: labels.some((label) => label.length > 1), textWidth, write };
}
