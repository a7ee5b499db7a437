import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import type { Device } from '../device';
import { browserDocuments } from './documents';
import { browserDrawing } from './drawing';
import { createBrowserFileStore } from './file-store';
import { browserPictures } from './pictures';

/** A message, because nested timers wait 4 ms each and a second in a hidden tab. */
function pause(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** A browser drops the lock whenever the page is hidden, and may refuse it to save battery. */
function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const request = (): void => {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  };
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((sentinel) => sentinel?.release());
  };
}

export const browserDevice: Device = {
  pictures: browserPictures,
  files: createBrowserFileStore('pixel-bead-pattern-maker'),
  preferences: AsyncStorage,
  documents: browserDocuments,
  drawing: browserDrawing,
  region: getLocales()[0].regionCode,
  pause,
  keepAwake,
  preventCloseWhile(predicate) {
    addEventListener('beforeunload', (event) => {
      if (predicate()) event.preventDefault();
    });
  },
};
