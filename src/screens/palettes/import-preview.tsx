import { useState, type ReactNode } from 'react';
import { CRAFT_IDS } from '../../pattern/crafts';
import { codeAndName, MAX_NAME_LENGTH, type PaletteDraft } from '../../pattern/palette';
import { tidyName } from '../../pattern/pattern';
import { COLORS, counted } from '../../pattern/wording';
import { addPalette } from '../../state/palettes/exchange';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { GroupCell, Group, ListRow } from '../../ui/layout/group';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { Row } from '../../ui/layout/stack';
import { useDeferredItems } from '../../ui/layout/use-deferred-items';
import { Swatch } from '../../ui/swatch';
import { useAppDispatch } from '../shared/store-hooks';
import { CraftChoice } from './craft-choice';
import { describeColor } from './describe-color';

export function ImportPreview({ draft, onClose }: Closable & { draft: PaletteDraft }): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = draft;
  const [name, setName] = useState(draft.name);
  const [craft, setCraft] = useState(draft.craft ?? CRAFT_IDS[0]);
  const confirmImport = async (): Promise<void> => {
    if (await dispatch(addPalette({ name: tidyName(name, draft.name), craft, colors }))) onClose();
  };
  return (
    <Sheet
      title="Import this palette?"
      onClose={onClose}
      footer={<Button grow tone="primary" label="Add palette" onPress={confirmImport} />}
    >
      <TextField label="Name" value={name} maxLength={MAX_NAME_LENGTH} onChangeText={setName} />
      <Group title={`${counted(colors.length, COLORS)}, from first to last`}>
        {[colors[0], colors[colors.length - 1]].map((color) => (
          <ListRow
            key={color.code}
            title={codeAndName(color)}
            detail={describeColor(color)}
            leading={<Swatch color={color} />}
          />
        ))}
        <GroupCell>
          <Row wrap gap="gap">
            {useDeferredItems(colors).map((color) => (
              <Swatch key={color.code} color={color} size={colors.length > 100 ? 12 : 24} />
            ))}
          </Row>
        </GroupCell>
      </Group>
      <CraftChoice value={craft} onChange={setCraft} />
    </Sheet>
  );
}
