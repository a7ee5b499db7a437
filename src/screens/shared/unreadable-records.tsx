import type { ReactNode } from 'react';
import { deleteUnreadableRecord } from '../../state/library/actions';
import type { UnreadableRecord } from '../../state/storage/record-repository';
import { IconButton } from '../../ui/controls/button';
import { Group, ListRow } from '../../ui/layout/group';
import { useAppDispatch } from './store-hooks';

function getRecordTitle({ directory, reason }: UnreadableRecord): string {
  const subject = {
    templates: 'A template',
    palettes: 'A palette',
    sessions: 'Unsaved work',
    pictures: 'A picture',
  }[directory];
  return reason === 'newer' ? `${subject} from a newer version` : `${subject} that is damaged`;
}

export function UnreadableRecords({ records }: { records: readonly UnreadableRecord[] }): ReactNode {
  const dispatch = useAppDispatch();
  if (records.length === 0) return null;
  return (
    <Group title="Can't be opened">
      {records.map((record) => (
        <ListRow
          key={record.file}
          icon="warning"
          title={getRecordTitle(record)}
          detail={
            record.reason === 'newer'
              ? 'It is kept as it is. Update the app to open it.'
              : 'It is kept as it is. A backup may hold a good copy.'
          }
          accessory={
            <IconButton
              icon="delete"
              label={`Delete: ${getRecordTitle(record)}`}
              onPress={() => dispatch(deleteUnreadableRecord(record))}
            />
          }
        />
      ))}
    </Group>
  );
}
