import { useDispatch, useSelector } from 'react-redux';
import type { Dispatch, State } from '../../state/root';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();
