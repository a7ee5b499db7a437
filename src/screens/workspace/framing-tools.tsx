import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { zoomOf } from '../../pattern/framing';
import { filled, fitted, nudged, zoomed } from '../../pattern/reframe';
import { changeRecipe } from '../../state/workspace/recipe-actions';
import { selectRecipe } from '../../state/workspace/selectors';
import { backgroundPickingChanged } from '../../state/workspace/slice';
import { Button, IconButton } from '../../ui/controls/button';
import { ZoomButtons } from '../../ui/grid/zoom-buttons';
import { bindArrowKeys } from '../../ui/input/keys';
import { useShortcuts } from '../../ui/input/use-shortcuts';
import { Row } from '../../ui/layout/stack';
import { Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { DARK, SPACE, TOUCH_TARGET } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

const NUDGE = 0.05;

interface FramingToolsProps {
  comparing: boolean;
  onCompare: (comparing: boolean) => void;
}

export function FramingTools({ comparing, onCompare }: FramingToolsProps): ReactNode {
  const dispatch = useAppDispatch();
  const recipe = useAppSelector(selectRecipe);
  const pickingBackground = useAppSelector((state) => state.workspace.pickingBackground);
  const toggleCompare = (): void => onCompare(!comparing);
  useShortcuts({
    ...bindArrowKeys(({ x, y }) =>
      dispatch(changeRecipe((before) => nudged(before, { x: x * NUDGE, y: y * NUDGE }))),
    ),
    c: toggleCompare,
  });
  if (!recipe) return null;
  if (pickingBackground) {
    return (
      <Row gap="m" style={styles.bar}>
        <Text tone="accent">Tap each area to remove</Text>
        <Button tone="primary" label="Done" onPress={() => dispatch(backgroundPickingChanged(false))} />
      </Row>
    );
  }
  return (
    <Row style={styles.bar}>
      <ZoomButtons
        onZoom={(factor) => dispatch(changeRecipe((before) => zoomed(before, factor)))}
        onFit={() => dispatch(changeRecipe(fitted))}
      >
        <Text role="status" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.zoom}>
          {zoomOf(recipe.framing).toFixed(1)}×
        </Text>
      </ZoomButtons>
      {!recipe.options.rowsAuto && (
        <IconButton icon="fillFrame" label="Fill the frame" onPress={() => dispatch(changeRecipe(filled))} />
      )}
      <IconButton
        icon="compare"
        label="Compare with the picture"
        role="switch"
        checked={comparing}
        onPress={toggleCompare}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingBottom: SPACE.xs, backgroundColor: DARK.background },
  zoom: { minWidth: TOUCH_TARGET },
});
