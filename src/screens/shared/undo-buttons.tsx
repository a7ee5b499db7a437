import type { ReactNode } from 'react';
import { selectHasSteps } from '../../state/template/selectors';
import { stepRedone, stepUndone, type StepKind } from '../../state/template/slice';
import { IconButton } from '../../ui/controls/button';
import { useShortcuts } from '../../ui/input/use-shortcuts';
import { useAppDispatch, useAppSelector } from './store-hooks';

export function UndoButtons({ kind }: { kind: StepKind }): ReactNode {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector((state) => selectHasSteps(state, kind, 'past'));
  const canRedo = useAppSelector((state) => selectHasSteps(state, kind, 'future'));
  const undo = (): unknown => dispatch(stepUndone(kind));
  const redo = (): unknown => dispatch(stepRedone(kind));
  useShortcuts({ 'mod+z': undo, 'mod+shift+z': redo, 'mod+y': redo });
  return (
    <>
      <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={undo} />
      <IconButton icon="redo" label="Redo" disabled={!canRedo} onPress={redo} />
    </>
  );
}
