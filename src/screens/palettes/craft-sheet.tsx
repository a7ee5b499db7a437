import type { ReactNode } from 'react';
import { CRAFT_IDS, CRAFTS, type CraftId } from '../../pattern/crafts';
import { CheckMark } from '../../ui/controls/toggle';
import { Group, ListRow } from '../../ui/layout/group';
import { Sheet, type Closable } from '../../ui/layout/sheet';

interface CraftSheetProps extends Closable {
  value: CraftId;
  onChange: (craft: CraftId) => void;
}

export function CraftSheet({ value, onChange, onClose }: CraftSheetProps): ReactNode {
  const selectCraft = (craft: CraftId): void => {
    onChange(craft);
    onClose();
  };
  return (
    <Sheet title="What is it for?" onClose={onClose}>
      <Group>
        {CRAFT_IDS.map((craft) => (
          <ListRow
            key={craft}
            role="radio"
            title={CRAFTS[craft].name}
            checked={craft === value}
            trailing={<CheckMark on={craft === value} />}
            onPress={() => selectCraft(craft)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
