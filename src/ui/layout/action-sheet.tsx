import type { ReactNode } from 'react';
import type { IconName } from '../icon';
import { Group, ListRow } from './group';
import { Sheet, type Closable } from './sheet';

export interface SheetAction {
  icon: IconName;
  title: string;
  detail?: string;
  danger?: boolean;
  run: () => unknown;
}

/** Closes when an action is chosen. */
export function ActionSheet({
  title,
  groups,
  onClose,
}: Closable & { title: string; groups: SheetAction[][] }): ReactNode {
  const renderAction = ({ run, ...action }: SheetAction): ReactNode => (
    <ListRow
      key={action.title}
      {...action}
      onPress={() => {
        onClose();
        run();
      }}
    />
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {groups.map(
        (actions) => actions.length > 0 && <Group key={actions[0].title}>{actions.map(renderAction)}</Group>,
      )}
    </Sheet>
  );
}
