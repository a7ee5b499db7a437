import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Documents, IncomingFile, OutgoingFile } from '../device';
import { temporaryFile } from './temporary-files';

function incoming(file: File, name: string): IncomingFile {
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

async function handOver(outgoing: OutgoingFile, send: (uri: string) => Promise<void>): Promise<void> {
  const file = temporaryFile(outgoing.name);
  let stillInUse = false;
  try {
    await outgoing.write((bytes) => file.write(bytes, { append: true }));
    await send(file.uri);
    stillInUse = Platform.OS === 'android';
  } finally {
    if (!stillInUse) file.parentDirectory.delete();
  }
}

async function listShared(): Promise<IncomingFile[]> {
  const files = Paths.document.list().filter((entry) => entry instanceof File);
  return files.filter(({ name }) => !name.startsWith('.')).map((file) => incoming(file, file.name));
}

export const phoneDocuments: Documents = {
  async pick() {
    // The picker filters by MIME type alone, and most palette files and LMI have none.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets ? incoming(new File(assets[0].uri), assets[0].name) : null;
  },
  listShared: Platform.OS === 'ios' ? listShared : undefined,
  async share(file) {
    await handOver(file, (uri) => shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name }));
    return 'offered';
  },
  async shareText(message) {
    await Share.share({ message });
    return 'offered';
  },
  print: (pdf) =>
    handOver(pdf, (uri) => printAsync({ uri })).catch((error: { code?: string }) => {
      // How iOS reports a cancelled dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
