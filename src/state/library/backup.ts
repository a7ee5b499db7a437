import { readBackup, writeBackup } from '../../formats/records/backup';
import { counted } from '../../pattern/wording';
import { noticeShown, type Notice } from '../activity/slice';
import { createTask, type Task, type TaskContext } from '../activity/task';
import { shareFile, type FileKind } from '../files';
import { listBackupEntries } from './backup-entries';
import { listTemplates } from './listing';
import { restoreEntries, type RestoreResult } from './restore-entries';

const BACKUP_FILE: FileKind = { extension: 'beadbackup', mimeType: 'application/octet-stream' };

async function writeLibrary(
  { dispatch, reportProgress }: TaskContext,
  append: (bytes: Uint8Array) => void,
): Promise<void> {
  const entries = await dispatch(listBackupEntries());
  const entriesWithProgress = entries.map((entry, index) => ({
    ...entry,
    read() {
      reportProgress(index / entries.length);
      return entry.read();
    },
  }));
  await writeBackup(entriesWithProgress, append);
}

export function backUpLibrary(): Task {
  return createTask("Couldn't make the backup", (context) => {
    context.showBusy('Making the backup');
    const title = `Pixel bead patterns ${new Date().toISOString().slice(0, 10)}`;
    return shareFile(context, title, BACKUP_FILE, (append) =>
      context.services.enqueueStorageJob(() => writeLibrary(context, append)),
    );
  });
}

function createRestoreNotice({ addedCounts, corruptCount }: RestoreResult): Notice {
  const { templates, palettes, pictures } = addedCounts;
  const summary = `Added ${counted(templates, ['template', 'templates'])} and ${counted(palettes, ['palette', 'palettes'])}`;
  if (corruptCount > 0) {
    return {
      tone: 'error',
      title: `Couldn't restore ${counted(corruptCount, ['damaged item', 'damaged items'])}`,
      detail: `${summary}. Copy the backup again and restore it to get the rest.`,
    };
  }
  if (templates + palettes > 0) return { tone: 'success', title: summary };
  if (pictures > 0) return { tone: 'success', title: `Added ${counted(pictures, ['picture', 'pictures'])}` };
  return { tone: 'success', title: 'Everything in this backup is here already' };
}

export function restoreLibrary(): Task {
  return createTask("Couldn't restore this backup", async (context) => {
    const { dispatch, services } = context;
    const picked = await services.device.documents.pick();
    if (!picked) return;
    context.showBusy('Restoring');
    const entries = await readBackup(picked);
    const result = await services.enqueueStorageJob(() =>
      restoreEntries(context, entries).finally(() => dispatch(listTemplates())),
    );
    services.device.files.askToPersist?.();
    dispatch(noticeShown(createRestoreNotice(result)));
  });
}
