import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { areaOf, EMPTY } from '../../pattern/cells';
import type { Rect, Size } from '../../pattern/geometry';
import type { ConversionOptions } from '../../pattern/options';
import type { ScreenGraphics } from '../../ui/grid/graphics-context';
import { GridCanvas } from '../../ui/grid/grid-canvas';
import { fitViewport } from '../../ui/grid/viewport';
import { useAppSelector } from '../shared/store-hooks';

/** Placeholder that keeps the canvas mounted between pictures, because mounting is slow. */
const EMPTY_PATTERN = { cells: [[EMPTY]], colors: [] };

interface LivePreviewProps {
  graphics: ScreenGraphics;
  options: ConversionOptions;
  crop: SharedValue<Rect>;
  frame: Rect;
  size: Size;
  hidden: boolean;
}

/** Draws the converted pattern in `frame`. It is hidden while `crop` differs from the converted crop. */
export function LivePreview({
  graphics,
  options: { style, material },
  crop,
  frame,
  size,
  hidden,
}: LivePreviewProps): ReactNode {
  const preview = useAppSelector((state) => state.workspace.preview);
  const showBoardEdges = useAppSelector((state) => state.settings.showBoardEdges);
  const converted = preview && 'conversion' in preview ? preview : null;
  const { cells, colors } = converted?.conversion ?? EMPTY_PATTERN;
  const shownCrop = hidden ? undefined : converted?.framing.crop;
  const visibility = useAnimatedStyle(() => {
    const { x, y, width } = crop.get();
    return {
      opacity:
        shownCrop && Math.hypot(x - shownCrop.x, y - shownCrop.y, width - shownCrop.width) < 1e-6 ? 1 : 0,
    };
  });
  const fitted = fitViewport(areaOf(cells), frame, Infinity);
  const viewport = useDerivedValue(() => fitted);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, visibility]}>
      <GridCanvas
        graphics={graphics}
        content={{
          pattern: { cells, colors, style, material },
          boardCells: showBoardEdges ? material.boardCells : null,
        }}
        viewport={viewport}
        size={size}
      />
    </Animated.View>
  );
}
