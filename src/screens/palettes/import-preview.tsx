import { useState, type ReactNode } from 'react';
import { CRAFT_IDS, CRAFTS } from '../../pattern/crafts';
import { codeAndName, MAX_NAME_LENGTH, type PaletteDraft } from '../../pattern/palette';
import { tidyName } from '../../pattern/pattern';
import { COLORS, counted } from '../../pattern/wording';
import { addPalette } from '../../state/palettes/exchange';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { GroupCell, Group, LinkRow, ListRow } from '../../ui/layout/group';
import { Sheet, type Closable } from '../../ui/layout/sheet';
import { Row } from '../../ui/layout/stack';
import { useDeferredItems } from '../../ui/layout/use-deferred-items';
import { Swatch } from '../../ui/swatch';
import { useAppDispatch } from '../shared/store-hooks';
import { CraftSheet } from './craft-sheet';
import { describeColor } from './describe-color';

export function ImportPreview({ draft, onClose }: Closable & { draft: PaletteDraft }): ReactNode {
  const dispatch = useAppDispatch();
  const { colors } = draft;
  const [name, setName] = useState(draft.name);
  const [craft, setCraft] = useState(draft.craft ?? CRAFT_IDS[0]);
  const [isChoosingCraft, setChoosingCraft] = useState(false);
  const visibleColors = useDeferredItems(colors);
  const confirmImport = async (): Promise<void> => {
    if (await dispatch(addPalette({ name: tidyName(name, draft.name), craft, colors }))) onClose();
  };
  if (isChoosingCraft)
    return <CraftSheet value={craft} onChange={setCraft} onClose={() => setChoosingCraft(false)} />;
  return (
    <Sheet
      title="Import this palette?"
      onClose={onClose}
      footer={<Button grow tone="primary" label="Add palette" onPress={confirmImport} />}
    >
      <TextField label="Name" value={name} maxLength={MAX_NAME_LENGTH} onChangeText={setName} />
      <Group>
        <LinkRow
          icon="boards"
          title={`Craft: ${CRAFTS[craft].name}`}
          detail="Decides boards, real size and exports"
          onPress={() => setChoosingCraft(true)}
        />
      </Group>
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
            {visibleColors.map((color) => (
              <Swatch key={color.code} color={color} size={colors.length > 100 ? 12 : 24} />
            ))}
          </Row>
        </GroupCell>
      </Group>
    </Sheet>
  );
}
