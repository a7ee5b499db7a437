import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { recipeUndone } from '../../state/workspace/slice';
import { useShortcuts } from '../../ui/input/use-shortcuts';
import { Overlay } from '../../ui/layout/overlay';
import { useIsWide } from '../../ui/layout/use-layout';
import { DARK, ThemeOverride } from '../../ui/theme';
import { goBack } from '../shared/navigation';
import { useAppDispatch } from '../shared/store-hooks';
import { OptionsPanel } from './options-panel';

const HEIGHT_FRACTION = 0.56;
const MAX_CONTENT_HEIGHT = 430;

export function useOptionsSheetHeight(): number {
  const maxHeight = MAX_CONTENT_HEIGHT + useSafeAreaInsets().bottom;
  return Math.min(maxHeight, Math.round(HEIGHT_FRACTION * useWindowDimensions().height));
}

/** The Options route on narrow screens. Wide screens render `OptionsPanel` inside the Workspace. */
export function OptionsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const size = {
    width: '100%',
    height: useOptionsSheetHeight(),
    flexShrink: 1,
    paddingBottom: useSafeAreaInsets().bottom,
  } as const;
  useShortcuts({ 'mod+z': () => dispatch(recipeUndone()) }, 1);
  useEffect(() => {
    if (isWide) goBack();
  }, [isWide]);
  return (
    <ThemeOverride value={DARK}>
      <Overlay label="Options" onClose={goBack} scrim="transparent" align="flex-end">
        <View
          style={[size, { backgroundColor: DARK.background, borderTopWidth: 2, borderColor: DARK.control }]}
        >
          <OptionsPanel onClose={goBack} />
        </View>
      </Overlay>
    </ThemeOverride>
  );
}
