import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import type { Device } from '../device';
import { phoneDocuments } from './documents';
import { phoneDrawing } from './drawing';
import { createPhoneFileStore } from './file-store';
import { phonePictures } from './pictures';

const WAKE_LOCK_TAG = 'building';

export const phoneDevice: Device = {
  pictures: phonePictures,
  files: createPhoneFileStore({ Directory, File, Paths }),
  preferences: AsyncStorage,
  documents: phoneDocuments,
  drawing: phoneDrawing,
  region: getLocales()[0].regionCode,
  // React Native implements `setImmediate` as a microtask, which would not yield to touch events.
  pause: () => new Promise((resolve) => setTimeout(resolve, 0)),
  keepAwake() {
    // Android rejects both calls while it has no activity, when there is no screen to keep awake either.
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
  },
};
