import { useIsFocused } from 'expo-router';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { areaOf, sizeOf } from '../../pattern/cells';
import { centerOf, contains, inflateRect, type Point, type Rect } from '../../pattern/geometry';
import { EmptyState, LoadingIndicator } from '../feedback';
import { bindArrowKeys, getKeyboardProps } from '../input/keys';
import { useTouches, type Movement, type StrokePhase } from '../input/use-touches';
import { useWheel } from '../input/use-wheel';
import { useLayoutRect } from '../layout/use-layout';
import { GraphicsContext } from './graphics-context';
import { canMountCanvas, GridCanvas, type Viewport } from './grid-canvas';
import type { GridContent } from './use-scene';
import {
  clampViewport,
  getCellAt,
  fitViewport,
  moveViewport,
  scrollIntoView,
  getContentRect,
} from './viewport';

/** Cells of context kept visible around the outlined area. */
const REVEAL_MARGIN_CELLS = 1;

const RECOVERY_HINT =
  Platform.OS === 'web'
    ? 'Turn on graphics acceleration (WebGL) in your browser, and reload.'
    : 'Close the app and open it again.';

export interface GridHandle {
  zoomBy(factor: number): void;
  zoomToFit(): void;
}

interface GridViewProps extends GridContent {
  ref?: Ref<GridHandle>;
  label: string;
  /** The cell area to fit initially and whenever it changes. Defaults to the whole grid. */
  initialArea?: Rect;
  /** Called on a tap, Space or Enter. */
  onPressCell?: (cell: Point) => void;
  /** Called when the keyboard cursor moves. */
  onCursor?: (cell: Point) => void;
  onLongPress?: () => void;
  /** If set, one finger draws instead of panning. `cell` may be outside the grid. */
  onStroke?: (phase: StrokePhase, cell: Point) => void;
}

export function GridView({
  ref,
  label,
  initialArea,
  onPressCell,
  onCursor,
  onLongPress,
  onStroke,
  ...content
}: GridViewProps): ReactNode {
  const graphics = useContext(GraphicsContext);
  const isVisible = useIsFocused();
  const [size, onLayout] = useLayoutRect();
  const [cursor, setCursor] = useState<Rect | null>(null);
  const grid = sizeOf(content.pattern.cells);
  const allCells = areaOf(content.pattern.cells);
  const fitArea = initialArea ?? allCells;
  const window = getContentRect(size ?? { width: 0, height: 0 });
  const viewport = useSharedValue(fitViewport(fitArea, window));

  const outlined = cursor ?? content.outlined;
  const revealOutline = (view: Viewport): void => {
    const revealed = outlined
      ? scrollIntoView(view, inflateRect(outlined, REVEAL_MARGIN_CELLS), window)
      : view;
    viewport.set(clampViewport(revealed, grid, window));
  };
  const zoomToFit = (): void => revealOutline(fitViewport(fitArea, window));
  const onMove = (movement: Movement): void => {
    'worklet';
    viewport.set(moveViewport(viewport.get(), movement, grid, window));
  };
  const zoomBy = (factor: number, point = centerOf(window)): void =>
    onMove({ from: point, to: point, factor });
  useImperativeHandle(ref, () => ({ zoomBy, zoomToFit }));

  const reveal = useEffectEvent(() => outlined && revealOutline(viewport.get()));
  useEffect(() => void reveal(), [outlined?.x, outlined?.y]);

  const refit = useEffectEvent(zoomToFit);
  useEffect(() => refit(), [size?.width, size?.height, fitArea.x, fitArea.y, fitArea.width, fitArea.height]);

  const gesture = useTouches({
    onMove,
    onLongPress,
    onStroke: onStroke && ((phase, point) => onStroke(phase, getCellAt(viewport.get(), point))),
    onTap(point) {
      const cell = getCellAt(viewport.get(), point);
      setCursor(null);
      if (contains(allCells, cell)) onPressCell?.(cell);
    },
  });

  const pressCursor = (): unknown =>
    cursor && contains(allCells, cursor) && onPressCell?.({ x: cursor.x, y: cursor.y });
  const moveCursor = (delta: Point): void => {
    const cell =
      cursor && contains(allCells, cursor)
        ? { x: cursor.x + delta.x, y: cursor.y + delta.y }
        : { x: fitArea.x, y: fitArea.y };
    if (!contains(allCells, cell)) return;
    setCursor({ ...cell, width: 1, height: 1 });
    onCursor?.(cell);
  };

  return (
    <View ref={useWheel(zoomBy)} style={styles.fill} onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="application"
          aria-label={label}
          tabIndex={0}
          {...getKeyboardProps({ ...bindArrowKeys(moveCursor), ' ': pressCursor, Enter: pressCursor })}
          style={styles.fill}
        >
          {graphics === 'loading' && <LoadingIndicator label="Getting the grid ready" />}
          {graphics === 'failed' && (
            <EmptyState
              icon="warning"
              title="The grid can't be shown"
              message={`${RECOVERY_HINT} Printing and exporting still work.`}
            />
          )}
          {typeof graphics === 'object' && size && canMountCanvas(isVisible) && (
            <GridCanvas
              graphics={graphics}
              content={{ numbered: true, ...content, outlined }}
              viewport={viewport}
              size={size}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden', outlineOffset: -2 } });
