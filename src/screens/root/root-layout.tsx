import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { loadGraphics } from '../../state/graphics';
import { useFontsReady } from '../../ui/fonts';
import { GraphicsContext, supportsOnscreenCanvas, type GraphicsStatus } from '../../ui/grid/graphics-context';
import { DARK, useTheme } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { BusyDialog, QuestionDialog } from './dialogs';
import { SaveErrorBanner } from './save-error-banner';
import { Toasts } from './toasts';

function useGraphics(): GraphicsStatus {
  const dispatch = useAppDispatch();
  const [graphics, setGraphics] = useState<GraphicsStatus>('loading');
  useEffect(
    () =>
      void dispatch(loadGraphics()).then(
        (loaded) => setGraphics(supportsOnscreenCanvas() ? loaded : 'failed'),
        () => setGraphics('failed'),
      ),
    [dispatch],
  );
  return graphics;
}

function Screens(): ReactNode {
  const { background } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  useEffect(() => SplashScreen.hide(), []);
  return (
    <GraphicsContext value={useGraphics()}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation,
          contentStyle: { backgroundColor: background },
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen
          name="options"
          options={{
            presentation: 'containedTransparentModal',
            animation: 'none',
            contentStyle: { backgroundColor: 'transparent' },
          }}
        />
        {/* Disables swipe-back, which would capture strokes that start at the left edge. */}
        <Stack.Screen name="edit" options={{ gestureEnabled: false }} />
      </Stack>
      <SaveErrorBanner />
      <BusyDialog />
      <QuestionDialog />
      <Toasts />
    </GraphicsContext>
  );
}

export function RootLayout(): ReactNode {
  const started = useAppSelector((state) => state.activity.started);
  const fontsReady = useFontsReady();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: DARK.background }}>
      {started && fontsReady && <Screens />}
    </GestureHandlerRootView>
  );
}
