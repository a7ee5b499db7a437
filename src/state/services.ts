import type * as Skia from '@shopify/react-native-skia';
import type { Conversion } from '../convert/convert';
import type { LoadedPicture } from '../convert/load-picture';
import type { Device } from '../device/device';
import type { Graphics } from '../drawing/graphics';
import { sessionRecord, type Session } from '../formats/records/session-record';
import { paletteRecord, type StoredPalette } from '../formats/records/palette-record';
import { templateRecord } from '../formats/records/template-record';
import type { Template } from '../pattern/template';
import type { Work } from '../pattern/work';
import { RecordRepository } from './storage/record-repository';
import { createSerialQueue, type EnqueueJob } from './storage/serial-queue';

/** The thunks' extra argument: the device, plus large or non-serialisable state. */
export interface Services {
  device: Device;
  templates: RecordRepository<Template>;
  palettes: RecordRepository<StoredPalette>;
  sessions: RecordRepository<Session>;
  /** Serialises storage access, so that saves from one app instance never conflict. */
  enqueueStorageJob: EnqueueJob;
  hasPendingStorageJobs: () => boolean;
  picture?: LoadedPicture;
  /** The Workspace picture's encoded bytes, kept because another tab may garbage-collect its file. */
  pictureFile?: { id: string; bytes: Uint8Array };
  unsavedPictures: Map<string, Uint8Array>;
  /** The preview's conversion, shared with Create. */
  conversion?: { join: () => Work<Conversion>; abortController: AbortController };
  graphics?: Promise<typeof Skia & Graphics>;
  storedSession?: { file: string; contents: unknown };
  /** A queued save that has not started, and so will include later changes. */
  pendingSave?: Promise<void>;
  cancelTask?: () => void;
  resolveQuestion?: (choice: string | null) => void;
}

export function createServices(device: Device): Services {
  const storageQueue = createSerialQueue();
  return {
    device,
    templates: new RecordRepository(device.files, 'templates', templateRecord),
    palettes: new RecordRepository(device.files, 'palettes', paletteRecord),
    sessions: new RecordRepository(device.files, 'sessions', sessionRecord),
    enqueueStorageJob: storageQueue.enqueueJob,
    hasPendingStorageJobs: storageQueue.hasPendingJobs,
    unsavedPictures: new Map(),
  };
}
