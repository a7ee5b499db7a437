import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { createTemplate } from '../../state/template/creating';
import { choosePicture } from '../../state/workspace/picture-actions';
import { resetPicture } from '../../state/workspace/recipe-actions';
import { selectCanUndo, selectPicture } from '../../state/workspace/selectors';
import { recipeUndone } from '../../state/workspace/slice';
import { Button, ToolButton } from '../../ui/controls/button';
import { useShortcuts } from '../../ui/input/use-shortcuts';
import { Toolbar } from '../../ui/layout/screen';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

export function WorkspaceToolbar({ onOptions }: { onOptions: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector((state) => selectPicture(state) === null);
  const canUndo = useAppSelector(selectCanUndo);
  const undo = (): unknown => dispatch(recipeUndone());
  const createAndOpen = async (): Promise<void> => {
    if (await dispatch(createTemplate())) router.navigate('/template');
  };
  useShortcuts({
    'mod+z': undo,
    'mod+Enter': createAndOpen,
    'mod+o': () => dispatch(choosePicture()),
    o: onOptions,
  });
  return (
    <Toolbar>
      <ToolButton icon="options" label="Options" onPress={onOptions} />
      <ToolButton icon="undo" label="Undo" disabled={!canUndo} onPress={undo} />
      <ToolButton icon="reset" label="Reset" disabled={isEmpty} onPress={() => dispatch(resetPicture())} />
      <Button grow tone="white" label="Create" disabled={isEmpty} onPress={createAndOpen} />
      <ToolButton icon="library" label="Saved" onPress={() => router.navigate('/saved')} />
    </Toolbar>
  );
}
