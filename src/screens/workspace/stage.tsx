import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { aspectOf, fillWidth, withAspect } from '../../pattern/framing';
import { centerOf, rectAround, type Rect } from '../../pattern/geometry';
import type { Recipe } from '../../pattern/recipe';
import { selectRecipe } from '../../state/workspace/selectors';
import type { WorkspacePicture } from '../../state/workspace/slice';
import { GraphicsContext } from '../../ui/grid/graphics-context';
import { canMountCanvas } from '../../ui/grid/grid-canvas';
import { useLayoutRect } from '../../ui/layout/use-layout';
import { DARK, SPACE } from '../../ui/theme';
import { useAppSelector } from '../shared/store-hooks';
import { FramedPicture } from './framed-picture';
import { LivePreview } from './live-preview';
import { useFramingGesture } from './use-framing-gesture';

const FRAME_LINE = 2;

interface StageProps {
  picture: WorkspacePicture;
  /** The part of the stage that is not covered by toolbars. */
  availableRect: Rect;
  isVisible: boolean;
  comparing: boolean;
}

function CropOverlay({ frame: { x, y, width, height } }: { frame: Rect }): ReactNode {
  return (
    <>
      <View style={[styles.shade, { top: 0, left: 0, right: 0, height: y }]} />
      <View style={[styles.shade, { top: y + height, left: 0, right: 0, bottom: 0 }]} />
      <View style={[styles.shade, { top: y, left: 0, width: x, height }]} />
      <View style={[styles.shade, { top: y, left: x + width, right: 0, height }]} />
      <View
        style={[
          styles.frame,
          {
            top: y - FRAME_LINE,
            left: x - FRAME_LINE,
            width: width + 2 * FRAME_LINE,
            height: height + 2 * FRAME_LINE,
          },
        ]}
      />
    </>
  );
}

function FramedStage({
  picture,
  availableRect,
  isVisible,
  comparing,
  recipe,
}: StageProps & { recipe: Recipe }): ReactNode {
  const graphics = useContext(GraphicsContext);
  const [size, onLayout] = useLayoutRect();
  const aspect = aspectOf(recipe.framing.crop);
  const inside = {
    width: availableRect.width - 2 * SPACE.m,
    height: Math.max(1, availableRect.height - 2 * SPACE.m),
  };
  const frame = rectAround(centerOf(availableRect), withAspect(fillWidth(inside, aspect), aspect));
  const { crop, gesture, wheelTarget } = useFramingGesture(recipe.framing, picture.facts, frame);
  return (
    <View ref={wheelTarget} onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={`${picture.name}, in its frame`} style={styles.stage}>
          <View
            style={[
              styles.gridBackground,
              { top: frame.y, left: frame.x, width: frame.width, height: frame.height },
            ]}
          />
          <FramedPicture
            size={picture.facts}
            orientation={recipe.framing.orientation}
            crop={crop}
            frame={frame}
          />
          <CropOverlay frame={frame} />
          {typeof graphics === 'object' && size && canMountCanvas(isVisible) && (
            <LivePreview
              graphics={graphics}
              options={recipe.options}
              crop={crop}
              frame={frame}
              size={size}
              hidden={comparing}
            />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

export function Stage(props: StageProps): ReactNode {
  const recipe = useAppSelector(selectRecipe);
  return recipe && <FramedStage {...props} recipe={recipe} />;
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  gridBackground: { position: 'absolute', backgroundColor: DARK.gridBackground, pointerEvents: 'none' },
  shade: { position: 'absolute', backgroundColor: DARK.background, opacity: 0.72, pointerEvents: 'none' },
  frame: { position: 'absolute', borderWidth: FRAME_LINE, borderColor: DARK.text, pointerEvents: 'none' },
});
