import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { saveChanges } from '../../state/autosave';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback';
import { useTheme } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

export function SaveErrorBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const saveError = useAppSelector((state) => state.activity.saveError);
  const style = { paddingBottom: useSafeAreaInsets().bottom, backgroundColor: useTheme().surface };
  if (saveError === null) return null;
  return (
    <View style={style}>
      <Banner message={`Your latest changes are not stored. ${saveError}`}>
        <Button label="Try again" onPress={() => dispatch(saveChanges())} />
      </Banner>
    </View>
  );
}
