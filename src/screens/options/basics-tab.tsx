import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMNS, ROWS } from '../../pattern/cells';
import { VARIANT_NAMES } from '../../pattern/crafts';
import { craftOf } from '../../pattern/material';

import { isCellPerPixel, snapToSpritePixels } from '../../pattern/reframe';
import type { State } from '../../state/root';
import { changeRecipe, chooseMaterial } from '../../state/workspace/recipe-actions';
import { selectPicture, selectRecipe, selectWorkspacePalette } from '../../state/workspace/selectors';
import { NumberRow } from '../../ui/controls/number-row';
import { SegmentedRow } from '../../ui/controls/segmented';
import { Slider } from '../../ui/controls/slider';
import { GroupCell, Group, ListRow } from '../../ui/layout/group';
import { DARK, SPACE } from '../../ui/theme';
import { StyleChoice } from '../shared/option-rows';
import { ChosenPaletteRow } from '../shared/palette-choice';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';
import { useRealSize } from '../shared/use-real-size';
import { useOptions } from './use-options';

function selectIsResizedSprite(state: State): boolean {
  const [picture, recipe] = [selectPicture(state), selectRecipe(state)];
  return picture?.facts.kind === 'pixel-art' && recipe !== null && !isCellPerPixel(recipe, picture.facts);
}

export function BasicsTab({ onChoosePalette }: { onChoosePalette: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const [options, change] = useOptions();
  const palette = useAppSelector(selectWorkspacePalette);
  const isResizedSprite = useAppSelector(selectIsResizedSprite);
  const { material } = options;
  const { variants, piece } = craftOf(material);
  const columns = {
    range: COLUMNS,
    value: options.columns,
    onChange: (count: number, gesture?: string) => change({ columns: count }, gesture),
  };
  return (
    <Group note={useRealSize(options, material)}>
      <ChosenPaletteRow palette={palette} onPress={onChoosePalette} />
      {variants && (
        <SegmentedRow
          {...variants}
          getLabel={(variant) => VARIANT_NAMES[variant]}
          value={material.variant}
          onChange={(variant) => dispatch(chooseMaterial({ ...material, variant }))}
        />
      )}
      <View>
        <NumberRow label="Columns" {...columns} />
        <View style={{ backgroundColor: DARK.surface, paddingHorizontal: SPACE.m, paddingBottom: SPACE.xs }}>
          <Slider label="Columns slider" {...columns} />
        </View>
      </View>
      <NumberRow
        label="Rows"
        detail={options.rowsAuto ? 'Auto, from the picture' : undefined}
        range={ROWS}
        value={options.rows}
        onChange={(rows) => change({ rows, rowsAuto: false })}
      />
      {!options.rowsAuto && (
        <ListRow icon="reset" title="Back to auto rows" onPress={() => change({ rowsAuto: true })} />
      )}
      {isResizedSprite && (
        <ListRow
          icon="grid"
          title={`One ${piece[0]} for each pixel`}
          onPress={() => dispatch(changeRecipe(snapToSpritePixels))}
        />
      )}
      <GroupCell>
        <StyleChoice value={options.style} onChange={(style) => change({ style })} />
      </GroupCell>
    </Group>
  );
}
