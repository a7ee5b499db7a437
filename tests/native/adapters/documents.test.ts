import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { OutgoingFile } from '../../../src/device/device';
import { phoneDocuments } from '../../../src/device/phone/documents';
import { clearTemporaryFiles } from '../../../src/device/phone/temporary-files';
import { clearCache, listCacheFileNames, writeCacheFile } from '../support/cache-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF: OutgoingFile = {
  name: 'Fox.pdf',
  mimeType: 'application/pdf',
  write(append) {
    append(Uint8Array.of(1, 2));
    append(Uint8Array.of(3));
  },
};

beforeEach(() => {
  clearCache();
  jest.mocked(shareAsync).mockReset();
});

describe('pick', () => {
  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await phoneDocuments.pick()).toBeNull();
  });

  it('reads a byte range of the picked file, under its original name', async () => {
    const { uri } = writeCacheFile('DocumentPicker/5f2c.lmi', Uint8Array.of(10, 11, 12, 13));
    const assets = [{ uri, name: 'Fox.lmi', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
    const file = await phoneDocuments.pick();
    expect(file).toMatchObject({ name: 'Fox.lmi', size: 4 });
    expect(await file?.read(1, 2)).toEqual(Uint8Array.of(11, 12));
  });
});

describe('share', () => {
  it('writes every chunk before opening the share sheet', async () => {
    let sharedBytes: Uint8Array | undefined;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedBytes = await new File(uri).bytes();
    });
    await phoneDocuments.share(PDF);
    expect(sharedBytes).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('escapes the characters that java.net.URI rejects in a path', async () => {
    await phoneDocuments.share({ ...PDF, name: 'Fox [v2] ^_^.pdf' });
    const [uri] = jest.mocked(shareAsync).mock.calls[0];
    expect(uri.split('/').at(-1)).toBe('Fox%20%5Bv2%5D%20%5E_%5E.pdf');
  });

  it('keeps the file afterwards only on Android, where the receiver may still be reading it', async () => {
    await phoneDocuments.share(PDF);
    expect(listCacheFileNames()).toEqual(Platform.OS === 'android' ? ['Fox.pdf'] : []);
  });

  it('deletes the partial file when writing fails', async () => {
    const write = (): Promise<void> => Promise.reject(new Error('ENOSPC'));
    await expect(phoneDocuments.share({ ...PDF, write })).rejects.toThrow('ENOSPC');
    expect(listCacheFileNames()).toEqual([]);
  });
});

describe('print', () => {
  it('resolves when the dialog is cancelled', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(phoneDocuments.print(PDF)).resolves.toBeUndefined();
  });

  it('rejects when the job fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    jest.mocked(printAsync).mockRejectedValue(error);
    await expect(phoneDocuments.print(PDF)).rejects.toBe(error);
  });
});

describe('clearTemporaryFiles', () => {
  it('deletes exported and picked files, and keeps other cache files', async () => {
    await phoneDocuments.share(PDF);
    for (const path of ['DocumentPicker/a.csv', 'ImagePicker/b.heic', 'ImageManipulator/c.png', 'font.ttf'])
      writeCacheFile(path, 'contents');
    clearTemporaryFiles();
    expect(listCacheFileNames()).toEqual(['font.ttf']);
  });
});
