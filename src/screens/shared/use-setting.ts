import type { Settings } from '../../pattern/settings';
import { changeSettings } from '../../state/settings/actions';
import { useAppDispatch, useAppSelector } from './store-hooks';

/** Returns the `value` and `onChange` props for the setting `key`. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): { value: Settings[Key]; onChange: (value: Settings[Key]) => void } {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector((state) => state.settings[key]),
    onChange: (value) => void dispatch(changeSettings({ [key]: value })),
  };
}
