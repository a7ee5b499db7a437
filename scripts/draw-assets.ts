// Renders the icons from assets/bead-fox.json and the sample picture from assets/sample.svg.
import sharp from 'sharp';
import fox from '../assets/bead-fox.json';

const TEAL = '#0E5F5B';
const EYE_COLOR_KEY = 'e';

interface Icon {
  path: string;
  sizePx: number;
  /** Size of the artwork as a fraction of `sizePx`. */
  contentScale: number;
  background?: string;
  monochrome?: boolean;
}

const ICONS: Icon[] = [
  { path: 'assets/icon.png', sizePx: 1024, contentScale: 0.74, background: TEAL },
  { path: 'assets/adaptive-icon.png', sizePx: 1024, contentScale: 0.45 },
  { path: 'assets/monochrome-icon.png', sizePx: 1024, contentScale: 0.45, monochrome: true },
  { path: 'assets/splash.png', sizePx: 600, contentScale: 0.94 },
  { path: 'public/icon-192.png', sizePx: 192, contentScale: 0.74, background: TEAL },
  { path: 'public/icon-512.png', sizePx: 512, contentScale: 0.74, background: TEAL },
  { path: 'public/icon-maskable.png', sizePx: 512, contentScale: 0.57, background: TEAL },
];

function renderIconSvg({ sizePx, contentScale, monochrome }: Icon): string {
  const beads = fox.rows.flatMap((row, y) =>
    Array.from(row, (key, x) => {
      const color: string | undefined = fox.colors[key as keyof typeof fox.colors];
      if (!color || (monochrome && key === EYE_COLOR_KEY)) return '';
      const hole = monochrome ? 'fill="none"' : `fill="${color}" fill-opacity="0.45"`;
      return `<circle cx="${x + 0.5}" cy="${y + 0.5}" r="0.33" ${hole} stroke="${monochrome ? '#FFFFFF' : color}" stroke-width="0.34"/>`;
    }),
  );
  const span = fox.rows.length / contentScale;
  const start = (fox.rows.length - span) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${start} ${start} ${span} ${span}">${beads.join('')}</svg>`;
}

async function drawAssets(): Promise<void> {
  for (const icon of ICONS) {
    await sharp(Buffer.from(renderIconSvg(icon)))
      .flatten(icon.background ? { background: icon.background } : false)
      .png({ compressionLevel: 9 })
      .toFile(icon.path);
  }
  await sharp('assets/sample.svg')
    .resize(1160)
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toFile('assets/sample.jpg');
}

void drawAssets();
