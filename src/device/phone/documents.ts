import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Documents, IncomingFile, OutgoingFile } from '../device';
import { createTemporaryFile, deleteTemporaryFile } from './temporary-files';

/** The error code with which iOS reports a cancelled print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function toIncomingFile(file: File, name: string): IncomingFile {
  return {
    name,
    size: file.size,
    async read(start, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

async function writeOutgoingFile(outgoing: OutgoingFile, destination: File): Promise<void> {
  // Not `File.write` with `append`: on iOS that raises an Objective-C exception when the disk is full.
  const handle = destination.open(FileMode.WriteOnly);
  try {
    await outgoing.write((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

/** Writes `outgoing` to a temporary file and passes its URI to `openDialog`. */
async function exportFile(outgoing: OutgoingFile, openDialog: (uri: string) => Promise<void>): Promise<void> {
  const file = createTemporaryFile(outgoing.name);
  let isInUse = false;
  try {
    await writeOutgoingFile(outgoing, file);
    await openDialog(file.uri);
    // On Android, `openDialog` resolves before the receiving app has read the file.
    isInUse = Platform.OS === 'android';
  } finally {
    if (!isInUse) deleteTemporaryFile(file);
  }
}

async function listSharedFiles(): Promise<IncomingFile[]> {
  const files = Paths.document.list().filter((entry) => entry instanceof File);
  return files.filter(({ name }) => !name.startsWith('.')).map((file) => toIncomingFile(file, file.name));
}

export const phoneDocuments: Documents = {
  async pick() {
    // The picker filters by MIME type alone, and most palette files and LMI have none.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets ? toIncomingFile(new File(assets[0].uri), assets[0].name) : null;
  },
  listShared: Platform.OS === 'ios' ? listSharedFiles : undefined,
  async share(file) {
    await exportFile(file, (uri) => shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name }));
    return 'offered';
  },
  async shareText(message) {
    await Share.share({ message });
    return 'offered';
  },
  print: (pdf) =>
    exportFile(pdf, (uri) => printAsync({ uri })).catch((error: { code?: string }) => {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    }),
};
