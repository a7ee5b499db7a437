import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import type { Graphics } from '../../drawing/graphics';
import { createBandBuilder } from '../../drawing/grid/cell-bands';
import { getCellShader } from '../../drawing/grid/cell-shader';
import { buildLabelAtlas, type LabelAtlas } from '../../drawing/grid/label-atlas';
import { RULER_FONT_SIZE } from '../../drawing/grid/rulers';
import type { GridScene } from '../../drawing/grid/scene';
import { sizeOf, type Cells } from '../../pattern/cells';
import { fromHex } from '../../pattern/color';
import type { Pattern } from '../../pattern/pattern';
import type { Task } from '../../pattern/progress';
import { useTheme } from '../theme';

export interface GridContent extends Pick<
  GridScene,
  'gridEvery' | 'boardCells' | 'outlined' | 'marksAreTicks'
> {
  pattern: Pick<Pattern, 'cells' | 'colors' | 'style' | 'material'>;
  /** By colour index. */
  labels?: readonly string[];
  /** 1 for each cell to tick or to flag. */
  marks?: Cells | null;
  /** Cells outside this task are dimmed. */
  focus?: Task | null;
  numbered?: boolean;
}

const NO_LABELS: readonly string[] = [];

/** Shared between screens, because rasterising the labels is the slowest part of mounting a grid. */
const atlasCache = new WeakMap<readonly string[], LabelAtlas>();

function getLabelAtlas(graphics: Graphics, labels: readonly string[]): LabelAtlas {
  const atlas = atlasCache.get(labels) ?? buildLabelAtlas(graphics, labels);
  atlasCache.set(labels, atlas);
  return atlas;
}

export function useScene(
  graphics: Graphics,
  { pattern, labels = NO_LABELS, marks = null, focus, numbered, ...lines }: GridContent,
): GridScene {
  const theme = useTheme();
  const { cells, colors } = pattern;
  const atlas = getLabelAtlas(graphics, labels);
  const buildBands = useMemo(
    () => createBandBuilder(graphics, colors, atlas.slots),
    [graphics, colors, atlas],
  );
  const font = useMemo(() => graphics.Skia.Font(graphics.typeface, RULER_FONT_SIZE), [graphics]);
  return {
    ...lines,
    ...sizeOf(cells),
    effect: getCellShader(graphics, pattern),
    bands: buildBands(cells, marks),
    labels: atlas.shader,
    labelTileSize: labels.length > 0 ? atlas.tileSize : 0,
    background: fromHex(theme.gridBackground),
    pixelRatio: PixelRatio.get(),
    focus: focus && {
      area: focus.area,
      slot: (focus.color !== null && atlas.slots.get(focus.color)) || null,
    },
    rulers: numbered ? { font, background: theme.background, color: theme.secondaryText } : null,
  };
}
