import { useRef, type ComponentProps, type ReactNode } from 'react';
import { sizeOf } from '../../pattern/cells';
import { selectSettings } from '../../state/settings/slice';
import { selectLabels } from '../../state/template/selectors';
import { GridView, type GridHandle } from '../../ui/grid/grid-view';
import { ZoomButtons } from '../../ui/grid/zoom-buttons';
import { Row } from '../../ui/layout/stack';
import { SPACE } from '../../ui/theme';
import { useAppSelector } from './store-hooks';

interface TemplateGridProps extends Omit<ComponentProps<typeof GridView>, 'label' | 'ref'> {
  /** Shown under the grid, beside the zoom buttons. */
  caption: ReactNode;
}

/** The open template's grid, with its cell labels and the grid lines enabled in Settings. */
export function TemplateGrid({ caption, ...view }: TemplateGridProps): ReactNode {
  const { showGrid, gridEvery, showBoardEdges } = useAppSelector(selectSettings);
  const labels = useAppSelector(selectLabels);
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
        <ZoomButtons
          onZoom={(factor) => grid.current?.zoomBy(factor)}
          onFit={() => grid.current?.zoomToFit()}
        />
      </Row>
    </>
  );
}
