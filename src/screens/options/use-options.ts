import type { ConversionOptions } from '../../pattern/options';
import { changeOptions } from '../../state/workspace/recipe-actions';
import { selectOptions } from '../../state/workspace/selectors';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

export function useOptions(): [
  ConversionOptions,
  (change: Partial<ConversionOptions>, gesture?: string) => void,
] {
  const dispatch = useAppDispatch();
  return [useAppSelector(selectOptions), (change, gesture) => dispatch(changeOptions(change, gesture))];
}
