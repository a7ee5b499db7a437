import { router, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { subscribeToDroppedPictures, reopenLastPicture } from '../../state/workspace/picture-actions';
import { selectPicture } from '../../state/workspace/selectors';
import { Column } from '../../ui/layout/stack';
import { useIsWide, useLayoutRect, useSafePadding } from '../../ui/layout/use-layout';
import { DARK, PANEL_WIDTH, ThemeOverride } from '../../ui/theme';
import { OptionsPanel } from '../options/options-panel';
import { useOptionsSheetHeight } from '../options/options-screen';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { EmptyCanvas } from './empty-canvas';
import { FramingTools } from './framing-tools';
import { PreviewSummary } from './preview-summary';
import { Stage } from './stage';
import { TopBar } from './top-bar';
import { WorkspaceToolbar } from './workspace-toolbar';

export function WorkspaceScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const picture = useAppSelector(selectPicture);
  const path = usePathname();
  const isWide = useIsWide();
  const underSheet = path === '/options' && !isWide;
  const isVisible = path === '/' || path === '/options';
  const sheetHeight = useOptionsSheetHeight() - useSafeAreaInsets().bottom;
  const [panelOpen, setPanelOpen] = useState(true);
  const [comparing, setComparing] = useState(false);
  const [availableRect, onAvailableLayout] = useLayoutRect();

  useEffect(() => {
    if (isVisible) void dispatch(reopenLastPicture());
  }, [dispatch, isVisible]);
  useEffect(
    () => dispatch(subscribeToDroppedPictures(() => isVisible || router.dismissTo('/'))),
    [dispatch, isVisible],
  );

  // The stage has a constant size behind the toolbars, so opening Options does not resize the canvas.
  return (
    <ThemeOverride value={DARK}>
      {isVisible && <StatusBar style="light" />}
      <View role="main" style={[styles.screen, useSafePadding()]}>
        <Column grow>
          {picture && availableRect && (
            <Stage
              picture={picture}
              availableRect={availableRect}
              isVisible={isVisible}
              comparing={comparing && !underSheet}
            />
          )}
          {!underSheet && <TopBar />}
          <View onLayout={onAvailableLayout} style={styles.room}>
            {!picture && <EmptyCanvas />}
          </View>
          {picture && <PreviewSummary />}
          {picture && !underSheet && <FramingTools comparing={comparing} onCompare={setComparing} />}
          {underSheet ? (
            <View style={{ height: sheetHeight }} />
          ) : (
            <WorkspaceToolbar
              onOptions={() => (isWide ? setPanelOpen(!panelOpen) : router.navigate('/options'))}
            />
          )}
        </Column>
        {isWide && panelOpen && (
          <View style={styles.panel}>
            <OptionsPanel />
          </View>
        )}
      </View>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: DARK.background },
  room: { flex: 1, pointerEvents: 'box-none' },
  panel: { width: PANEL_WIDTH, borderLeftWidth: 2, borderColor: DARK.surface },
});
