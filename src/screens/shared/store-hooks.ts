import { useIsFocused } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';
import type { Dispatch, State } from '../../state/root';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

/** Keeps its last value while the screen is covered, so that edits do not re-render screens lower in the stack. */
export function useFocusedSelector<Selected>(selector: (state: State) => Selected): Selected {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
