import type { Device } from '../src/device/device';

export type Fault = 'photos-denied' | 'disk-full' | 'printer-fails';

/** Wraps `device` so that a call fails whenever `isFaultEnabled` returns true for its fault. */
export function injectFaults(
  device: Device,
  isFaultEnabled: (fault: Fault) => boolean,
  openSystemSettings: () => void,
): Device {
  const { pictures, files, documents } = device;
  return {
    ...device,
    pictures: {
      ...pictures,
      pick: async () => (isFaultEnabled('photos-denied') ? 'denied' : pictures.pick()),
      openSystemSettings: async () => openSystemSettings(),
    },
    files: {
      ...files,
      add: (...file) =>
        isFaultEnabled('disk-full')
          ? Promise.reject(new Error('ENOSPC (No space left on device)'))
          : files.add(...file),
    },
    documents: {
      ...documents,
      print: (pdf) =>
        isFaultEnabled('printer-fails')
          ? Promise.reject(new Error('The printer is not responding.'))
          : documents.print(pdf),
    },
  };
}
