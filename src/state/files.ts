import type { IncomingFile, OutgoingFile } from '../device/device';
import { fileNameFor } from '../formats/file-name';
import { checkFileSize, encodeUtf8 } from '../formats/text';
import { noticeShown } from './activity/slice';
import type { TaskContext } from './activity/task';

export interface FileKind {
  extension: string;
  mimeType: string;
}

type Contents = string | Uint8Array | OutgoingFile['write'];

export async function readFileBytes(file: IncomingFile, maxBytes: number): Promise<Uint8Array> {
  checkFileSize(file.size, maxBytes);
  return file.read(0, file.size);
}

export function createOutgoingFile(
  title: string,
  { extension, mimeType }: FileKind,
  contents: Contents,
): OutgoingFile {
  const write: OutgoingFile['write'] =
    typeof contents === 'function'
      ? contents
      : (append) => append(typeof contents === 'string' ? encodeUtf8(contents) : contents);
  return { name: fileNameFor(title, extension), mimeType, write };
}

export async function shareFile(
  { dispatch, services, showBusy }: TaskContext,
  title: string,
  kind: FileKind,
  contents: Contents,
): Promise<void> {
  const file = createOutgoingFile(title, kind, contents);
  const outcome = await services.device.documents.share({
    ...file,
    async write(append) {
      await file.write(append);
      showBusy(null);
    },
  });
  if (outcome === 'downloaded') dispatch(noticeShown({ tone: 'success', title: `Downloaded ${file.name}` }));
}
