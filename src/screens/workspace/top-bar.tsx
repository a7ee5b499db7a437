import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { choosePicture } from '../../state/workspace/picture-actions';
import { selectPicture } from '../../state/workspace/selectors';
import { Button, IconButton } from '../../ui/controls/button';
import { Row } from '../../ui/layout/stack';
import { Text, TIGHT_TEXT_SCALE } from '../../ui/text';
import { DARK, SPACE } from '../../ui/theme';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

export function TopBar(): ReactNode {
  const dispatch = useAppDispatch();
  const hasPicture = useAppSelector((state) => selectPicture(state) !== null);
  const templateName = useAppSelector((state) => state.template.current?.name);
  return (
    <Row gap="xs" pad="xs" style={{ backgroundColor: DARK.background }}>
      <Row grow style={{ paddingLeft: SPACE.s }}>
        {hasPicture ? (
          <Button icon="picture" label="Change picture" onPress={() => dispatch(choosePicture())} />
        ) : (
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            Pixel Bead Pattern Maker
          </Text>
        )}
      </Row>
      {templateName !== undefined && (
        <IconButton
          icon="grid"
          label={`Return to ${templateName}`}
          onPress={() => router.navigate('/template')}
        />
      )}
      <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
    </Row>
  );
}
