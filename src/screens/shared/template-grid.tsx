import { memo, useRef, type ComponentProps, type ReactNode, type RefObject } from 'react';
import { sizeOf } from '../../pattern/cells';
import { selectSettings } from '../../state/settings/slice';
import { selectLabels } from '../../state/template/selectors';
import { GridView, type GridHandle } from '../../ui/grid/grid-view';
import { ZoomButtons } from '../../ui/grid/zoom-buttons';
import { Row } from '../../ui/layout/stack';
import { SPACE } from '../../ui/theme';
import { useAppSelector, useFocusedSelector } from './store-hooks';

interface TemplateGridProps extends Omit<ComponentProps<typeof GridView>, 'label' | 'ref'> {
  /** Shown under the grid, beside the zoom buttons. */
  caption: ReactNode;
}

const GridZoomButtons = memo(function GridZoomButtons({
  grid,
}: {
  grid: RefObject<GridHandle | null>;
}): ReactNode {
  return (
    <ZoomButtons onZoom={(factor) => grid.current?.zoomBy(factor)} onFit={() => grid.current?.zoomToFit()} />
  );
});

/** The open template's grid, with its cell labels and the grid lines enabled in Settings. */
export function TemplateGrid({ caption, ...view }: TemplateGridProps): ReactNode {
  const { showGrid, gridEvery, showBoardEdges } = useAppSelector(selectSettings);
  const labels = useFocusedSelector(selectLabels);
  const grid = useRef<GridHandle>(null);
  const { columns, rows } = sizeOf(view.pattern.cells);
  return (
    <>
      <GridView
        ref={grid}
        label={`Pattern grid, ${columns} by ${rows}, in ${view.pattern.style}`}
        labels={labels}
        gridEvery={showGrid ? gridEvery : null}
        boardCells={showBoardEdges ? view.pattern.material.boardCells : null}
        {...view}
      />
      <Row style={{ paddingLeft: SPACE.m, paddingRight: SPACE.xs }}>
        <Row grow gap="s" role="status">
          {caption}
        </Row>
        <GridZoomButtons grid={grid} />
      </Row>
    </>
  );
}
