import type { ReactNode } from 'react';
import { CRAFT_IDS, CRAFTS, type CraftId } from '../../pattern/crafts';
import { CheckMark } from '../../ui/controls/toggle';
import { Group, ListRow } from '../../ui/layout/group';

export function CraftChoice({
  value,
  onChange,
}: {
  value: CraftId;
  onChange: (craft: CraftId) => void;
}): ReactNode {
  return (
    <Group title="What is it for?">
      {CRAFT_IDS.map((craft) => (
        <ListRow
          key={craft}
          role="radio"
          title={CRAFTS[craft].name}
          checked={craft === value}
          trailing={<CheckMark on={craft === value} />}
          onPress={() => onChange(craft)}
        />
      ))}
    </Group>
  );
}
