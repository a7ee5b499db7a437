import type { ReactNode } from 'react';
import { PERCENT } from '../../pattern/options';
import { ADJUSTMENT } from '../../pattern/picture';
import { mirrored, rotated } from '../../pattern/reframe';
import { capitalized } from '../../pattern/wording';
import {
  adjustPicture,
  changeBackground,
  changeRecipe,
  trimMargins,
} from '../../state/workspace/recipe-actions';
import { selectRecipe } from '../../state/workspace/selectors';
import { backgroundPickingChanged } from '../../state/workspace/slice';
import { ToolButton } from '../../ui/controls/button';
import { SliderRow } from '../../ui/controls/slider';
import { ToggleRow } from '../../ui/controls/toggle';
import { EmptyState } from '../../ui/feedback';
import { Group, ListRow } from '../../ui/layout/group';
import { Toolbar } from '../../ui/layout/screen';
import { useAppDispatch, useAppSelector } from '../shared/store-hooks';

const TONES = ['brightness', 'contrast', 'saturation'] as const;

export function PictureTab({ onLeave }: { onLeave?: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const adjustments = useAppSelector((state) => selectRecipe(state)?.adjustments);
  if (!adjustments)
    return (
      <EmptyState
        icon="picture"
        title="No picture yet"
        message="Choose one, and then turn, trim and brighten it here."
      />
    );
  const { fromEdges, taps, tolerance } = adjustments.background;
  const pickByTap = (): void => {
    dispatch(backgroundPickingChanged(true));
    onLeave?.();
  };
  return (
    <>
      <Group>
        <Toolbar>
          <ToolButton icon="rotate" label="Rotate" onPress={() => dispatch(changeRecipe(rotated))} />
          <ToolButton icon="mirror" label="Mirror" onPress={() => dispatch(changeRecipe(mirrored))} />
          <ToolButton icon="adjust" label="Trim margins" onPress={() => dispatch(trimMargins())} />
        </Toolbar>
        <ToggleRow
          title="Remove background"
          detail="A plain one, found from the edges"
          value={fromEdges}
          onChange={(on) => dispatch(changeBackground(() => ({ fromEdges: on })))}
        />
        <ListRow icon="tap" title="Remove by tapping" onPress={pickByTap} />
        {taps.length > 0 && (
          <ListRow
            icon="reset"
            title="Bring tapped areas back"
            onPress={() => dispatch(changeBackground(() => ({ taps: [] })))}
          />
        )}
        {(fromEdges || taps.length > 0) && (
          <SliderRow
            label="Tolerance"
            range={PERCENT}
            value={tolerance}
            onChange={(value, gesture) => dispatch(changeBackground(() => ({ tolerance: value }), gesture))}
          />
        )}
      </Group>
      <Group>
        {TONES.map((tone) => (
          <SliderRow
            key={tone}
            label={capitalized(tone)}
            range={ADJUSTMENT}
            value={adjustments[tone]}
            onChange={(value, gesture) => dispatch(adjustPicture({ [tone]: value }, gesture))}
          />
        ))}
      </Group>
    </>
  );
}
