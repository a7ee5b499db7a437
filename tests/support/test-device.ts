import type { Device, IncomingFile, OutgoingFile, PictureSource } from '../../src/device/device';
import { createMemoryFileStore, createMemoryKeyValueStore } from './memory-storage';
import {
  createBitmap,
  createGradientBitmap,
  createPictureSource,
  decodeBitmap,
  encodeBitmap,
} from './test-pictures';

export interface RecordedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

type PicturePickerResult = PictureSource | 'cancelled' | 'denied';

export interface TestDevice extends Device {
  sharedFiles: RecordedFile[];
  sharedTexts: string[];
  printedFiles: RecordedFile[];
  /** The number of `openSystemSettings` calls. */
  systemSettingsOpenCount: number;
  /** The number of `keepAwake` locks that have not been released. */
  wakeLockCount: number;
  /** Sets the result of later `pictures.pick` calls. The default is 'cancelled'. */
  setPickedPicture(result: PicturePickerResult): void;
  /** Sets the result of later `documents.pick` calls. The default is null (cancelled). */
  setPickedDocument(file: IncomingFile | null): void;
}

export function createIncomingFile(name: string, contents: string | Uint8Array): IncomingFile {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return { name, size: bytes.length, read: async (start, length) => bytes.slice(start, start + length) };
}

async function recordFile({ name, mimeType, write }: OutgoingFile): Promise<RecordedFile> {
  const chunks: Uint8Array[] = [];
  await write((chunk) => chunks.push(chunk));
  return { name, mimeType, bytes: Uint8Array.from(Buffer.concat(chunks)) };
}

/**
 * Creates an in-memory `Device` that uses no timers. Pass another device's `files` and `preferences`
 * to simulate a restart or a second tab. A test that needs Skia or the chart font passes `drawing`.
 */
export function createTestDevice(overrides: Partial<Device> = {}): TestDevice {
  let pickedPicture: PicturePickerResult = 'cancelled';
  let pickedDocument: IncomingFile | null = null;

  const device: TestDevice = {
    sharedFiles: [],
    sharedTexts: [],
    printedFiles: [],
    systemSettingsOpenCount: 0,
    wakeLockCount: 0,
    setPickedPicture(result) {
      pickedPicture = result;
    },
    setPickedDocument(file) {
      pickedDocument = file;
    },
    pictures: {
      pick: async () => pickedPicture,
      sample: () => createPictureSource('Sample.png', createGradientBitmap(240, 180)),
      decodeStored: async (bytes) => ({ pixels: decodeBitmap(bytes), cleanCopy: null }),
      show: async ({ width, height }) => `file:///picture-${width}x${height}.png`,
      encodePng: async (pixels) => encodeBitmap(pixels),
      async openSystemSettings() {
        device.systemSettingsOpenCount++;
      },
    },
    files: createMemoryFileStore(),
    preferences: createMemoryKeyValueStore(),
    documents: {
      pick: async () => pickedDocument,
      async share(file) {
        device.sharedFiles.push(await recordFile(file));
        return 'offered';
      },
      async shareText(text) {
        device.sharedTexts.push(text);
        return 'offered';
      },
      async print(pdf) {
        device.printedFiles.push(await recordFile(pdf));
      },
    },
    drawing: {
      loadSkia: () => Promise.reject(new Error('loadSkia requires overrides.drawing.')),
      readChartFont: () => Promise.reject(new Error('readChartFont requires overrides.drawing.')),
      drawText: (_, height) => createBitmap(height, height, () => [0, 0, 0, 255]),
    },
    region: 'GB',
    pause: async () => undefined,
    keepAwake() {
      device.wakeLockCount++;
      return () => {
        device.wakeLockCount--;
      };
    },
    ...overrides,
  };
  return device;
}
