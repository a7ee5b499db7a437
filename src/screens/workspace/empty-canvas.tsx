import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { choosePicture, openSamplePicture } from '../../state/workspace/picture-actions';
import { BeadFox } from '../../ui/bead-fox';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Column } from '../../ui/layout/stack';
import { Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { DARK, RADIUS, SPACE } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

export function EmptyCanvas(): ReactNode {
  const dispatch = useAppDispatch();
  if (useAppSelector((state) => state.workspace.pendingRestore !== null)) return null;
  return (
    <Column grow gap="s" pad="m" style={styles.column}>
      <Touchable onPress={() => dispatch(choosePicture())} style={styles.canvas}>
        <BeadFox />
        <Text variant="title" centered>
          Tap to choose a picture
        </Text>
        <Text tone="secondaryText" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.caption}>
          It becomes a pattern for beads, bricks, stitches or blocks, and never leaves this device.
        </Text>
      </Touchable>
      <Button icon="image" label="Try a sample" onPress={() => dispatch(openSamplePicture())} />
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { paddingTop: SPACE.xs },
  canvas: {
    flex: 1,
    gap: SPACE.m,
    padding: SPACE.l,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: DARK.surface,
  },
  caption: { maxWidth: 260 },
});
