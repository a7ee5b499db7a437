import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { EMPTY } from '../../pattern/cells';
import { contains, type Point } from '../../pattern/geometry';
import { craftOf } from '../../pattern/material';
import { percentDone, progressOf } from '../../pattern/progress';
import { counted } from '../../pattern/wording';
import { keepAwake } from '../../state/keep-awake';
import { saveTemplate } from '../../state/template/saving';
import { selectIsSaved } from '../../state/template/selectors';
import { ProgressBar } from '../../ui/feedback';
import { CanvasAndPanel, Screen } from '../../ui/layout/screen';
import { goBackToTemplate } from '../shared/navigation';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { TemplateGrid } from '../shared/template-grid';
import { UndoButtons } from '../shared/undo-buttons';
import { withTemplate, type TemplateProps } from '../shared/with-template';
import { BoardChoice } from './board-choice';
import { StepPanel } from './step-panel';
import { useBuild } from './use-build';

function Builder({ template }: TemplateProps): ReactNode {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(selectIsSaved);
  const build = useBuild(template);
  const { boards, position, step } = build;
  const board = boards[position.board];
  const progress = progressOf(template);

  useEffect(() => dispatch(keepAwake()), [dispatch]);
  // Building saves the template, so that its progress appears in Saved templates.
  const saveIfUnsaved = useEffectEvent(() => isSaved || dispatch(saveTemplate(template.name)));
  useEffect(() => void saveIfUnsaved(), []);

  const skipEmptyBoards = useEffectEvent(() => step ?? build.finishStep());
  useEffect(() => void skipEmptyBoards(), []);

  function tickCell(cell: Point): void {
    const color = template.cells[cell.y][cell.x];
    if (step && color !== EMPTY && contains(step.area, cell))
      build.toggleTask({ area: { ...cell, width: 1, height: 1 }, color: step.color });
  }

  const grid = (
    <TemplateGrid
      pattern={template}
      // Row by row, only the board's width has to fit, and the view follows the current row.
      initialArea={position.order === 'row' ? { ...board, height: 1 } : board}
      focus={step ?? { area: board, color: null }}
      outlined={position.order === 'row' ? step?.area : null}
      boardCells={template.material.boardCells}
      marks={template.done}
      marksAreTicks
      caption={<BoardChoice template={template} build={build} />}
      onPressCell={tickCell}
    />
  );
  return (
    <Screen
      fullWidth
      title={template.name}
      subtitle={`${percentDone(progress)}% built · ${counted(progress.total - progress.done, craftOf(template.material).piece)} to go`}
      onBack={goBackToTemplate}
      actions={<UndoButtons kind="tick" />}
    >
      <ProgressBar label="Built" percent={percentDone(progress)} />
      <CanvasAndPanel canvas={grid}>
        <StepPanel template={template} build={build} />
      </CanvasAndPanel>
    </Screen>
  );
}

export const BuildScreen = withTemplate(Builder);
