import type { SkCanvas } from '@shopify/react-native-skia';
import { clamp, inflateRect, type Rect, type Size } from '../../pattern/geometry';
import type { Graphics } from '../graphics';
import { BAND_ROWS } from './cell-bands';
import { drawRulers } from './rulers';
import type { GridScene, Viewport } from './scene';

/** Cell sizes, in points, over which each detail fades in. */
const DETAIL_FADE_RANGE = [7, 18];
const LABEL_FADE_RANGE = [13, 15];
const CELL_LINE_FADE_RANGE = [6, 14];

const GRID_LINE = { color: 'rgba(0,0,0,0.55)', width: 1 };
const BOARD_EDGE = [
  { color: 'rgba(0,0,0,0.8)', width: 3.5 },
  { color: 'white', width: 1.5 },
];
const OUTLINE = [
  { color: 'black', width: 4 },
  { color: 'white', width: 2 },
];

function buildUniforms(scene: GridScene, { x, y, cellSize }: Viewport): number[] {
  'worklet';
  const getOpacity = ([from, to]: number[]): number =>
    clamp((cellSize - from) / (to - from), { min: 0, max: 1 });
  const area = scene.focus?.area ?? { x: -1, y: -1, width: scene.columns + 2, height: scene.rows + 2 };
  const slot = scene.focus?.slot ?? { x: -1, y: -1 };
  return [
    [x, y, cellSize, 1 / (cellSize * scene.pixelRatio), scene.columns],
    [scene.background.r / 255, scene.background.g / 255, scene.background.b / 255],
    [
      getOpacity(DETAIL_FADE_RANGE),
      scene.labelTileSize ? getOpacity(LABEL_FADE_RANGE) : 0,
      scene.labelTileSize,
      scene.gridEvery ? 0.4 * getOpacity(CELL_LINE_FADE_RANGE) : 0,
    ],
    [area.x, area.y, area.x + area.width, area.y + area.height, slot.x, slot.y, scene.marksAreTicks ? 1 : 0],
  ].flat();
}

/** A line is a rectangle in cell coordinates with zero width or zero height. */
function getGridLines(step: number, { columns, rows }: GridScene): Rect[] {
  'worklet';
  const lines: Rect[] = [];
  for (let x = step; x < columns; x += step) lines.push({ x, y: 0, width: 0, height: rows });
  for (let y = step; y < rows; y += step) lines.push({ x: 0, y, width: columns, height: 0 });
  return lines;
}

/** Returns the four sides of `area`, moved outwards by `outset` cells so that they do not cover it. */
function getBorderLines(area: Rect, outset: number): Rect[] {
  'worklet';
  const { x, y, width, height } = inflateRect(area, outset);
  return [
    { x, y, width, height: 0 },
    { x, y: y + height, width, height: 0 },
    { x, y, width: 0, height },
    { x: x + width, y, width: 0, height },
  ];
}

/** Draws one frame. It runs on the UI thread, so panning stays smooth while JavaScript is busy. */
export function drawGrid(
  Skia: Graphics['Skia'],
  canvas: SkCanvas,
  scene: GridScene,
  view: Viewport,
  size: Size,
): void {
  'worklet';
  const paint = Skia.Paint();
  const toCanvasRect = (cells: Rect, strokeWidth: number): Rect => ({
    x: view.x + cells.x * view.cellSize - strokeWidth / 2,
    y: view.y + cells.y * view.cellSize - strokeWidth / 2,
    width: cells.width * view.cellSize + strokeWidth,
    height: cells.height * view.cellSize + strokeWidth,
  });
  const isVisible = ({ x, y, width, height }: Rect): boolean =>
    x < size.width && y < size.height && x + width > 0 && y + height > 0;
  const drawLines = (lines: Rect[], strokes: (typeof GRID_LINE)[]): void => {
    for (const { color, width } of strokes) {
      paint.setColor(Skia.Color(color));
      // Whole device pixels keep all lines equally thick.
      const snappedWidth = Math.round(width * scene.pixelRatio) / scene.pixelRatio;
      for (const line of lines.map((cells) => toCanvasRect(cells, snappedWidth)).filter(isVisible))
        canvas.drawRect(line, paint);
    }
  };

  // Anti-aliased edges would show as seams between the bands.
  paint.setAntiAlias(false);
  const uniforms = buildUniforms(scene, view);
  scene.bands.forEach((band, index) => {
    const top = index * BAND_ROWS;
    const area = toCanvasRect(
      { x: 0, y: top, width: scene.columns, height: Math.min(BAND_ROWS, scene.rows - top) },
      0,
    );
    if (!isVisible(area)) return;
    const shader = scene.effect.makeShaderWithChildren([...uniforms, top], [band, scene.labels]);
    paint.setShader(shader);
    canvas.drawRect(area, paint);
    shader.dispose();
  });
  paint.setShader(null);

  if (scene.gridEvery) drawLines(getGridLines(scene.gridEvery, scene), [GRID_LINE]);
  if (scene.boardCells) drawLines(getGridLines(scene.boardCells, scene), BOARD_EDGE);
  if (scene.outlined)
    drawLines(getBorderLines(scene.outlined, OUTLINE[0].width / 2 / view.cellSize), OUTLINE);
  if (scene.rulers) drawRulers(Skia, canvas, paint, scene, scene.rulers, view, size);
  paint.dispose();
}
