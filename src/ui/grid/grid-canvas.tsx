import type { CanvasRef } from '@shopify/react-native-skia';
import { useMemo, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { drawGrid } from '../../drawing/grid/draw-grid';
import type { Viewport } from '../../drawing/grid/scene';
import type { Size } from '../../pattern/geometry';
import type { ScreenGraphics } from './graphics-context';
import { useScene, type GridContent } from './use-scene';

export type { Viewport };

interface GridCanvasProps {
  graphics: ScreenGraphics;
  content: GridContent;
  viewport: Pick<SharedValue<Viewport>, 'get'>;
  size: Size;
}

/** On the web a hidden canvas has zero size, on which Skia throws. On phones it stays mounted for screen transitions. */
export function canMountCanvas(isScreenVisible: boolean): boolean {
  return isScreenVisible || Platform.OS !== 'web';
}

/** Fills its parent. */
export function GridCanvas({ graphics, content, viewport, size }: GridCanvasProps): ReactNode {
  const { Canvas, Picture, Skia } = graphics;
  const scene = useScene(graphics, content);
  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    drawGrid(
      Skia,
      recorder.beginRecording({ x: 0, y: 0, width: size.width, height: size.height }),
      scene,
      viewport.get(),
      size,
    );
    const recorded = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recorded;
  });
  const drawing = useMemo(() => <Picture picture={picture} />, [Picture, picture]);

  const container = useRef<View>(null);
  const canvas = useRef<CanvasRef>(null);
  // On the web, Skia tags its canvas as Display P3 without converting, which oversaturates colours.
  const resetColorSpace = (): void => {
    const context = (container.current as unknown as HTMLElement | null)
      ?.querySelector('canvas')
      ?.getContext('webgl2');
    if (context) context.drawingBufferColorSpace = 'srgb';
    canvas.current?.redraw();
  };

  return (
    <View ref={container} style={styles.fill}>
      <Canvas
        ref={canvas}
        colorSpace="srgb"
        style={styles.fill}
        onLayout={Platform.OS === 'web' ? resetColorSpace : undefined}
      >
        {drawing}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
