import type { KeyValueStore } from '../../../src/device/device';
import { createPhoneFileStore } from '../../../src/device/phone/file-store';
import { createMemoryKeyValueStore } from '../../support/memory-storage';
import { startApp, type TestApp } from '../../support/test-app';
import {
  createFakeDisk,
  createFakeFileSystem,
  type FakeDisk,
  type Platform,
  type SystemCallHook,
} from './fake-expo-file-system';

export interface FakePhone {
  disk: FakeDisk;
  /** Starts an app process on the real phone adapter. `beforeSystemCall` affects only that process. */
  launchApp(beforeSystemCall?: SystemCallHook): Promise<TestApp>;
}

export function createFakePhone(platform: Platform): FakePhone {
  const disk = createFakeDisk(platform);
  const storedPreferences = createMemoryKeyValueStore();
  return {
    disk,
    launchApp(beforeSystemCall) {
      const preferences: KeyValueStore = {
        async getItem(key) {
          beforeSystemCall?.(`getItem ${key}`);
          return storedPreferences.getItem(key);
        },
        async setItem(key, value) {
          beforeSystemCall?.(`setItem ${key}`);
          await storedPreferences.setItem(key, value);
        },
      };
      return startApp({
        files: createPhoneFileStore(createFakeFileSystem(disk, beforeSystemCall)),
        preferences,
      });
    },
  };
}
