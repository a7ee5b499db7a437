// Enable faults in the browser console: `sessionStorage.faults = 'photos-denied disk-full printer-fails'`.
import '@expo/metro-runtime';
import { browserDevice } from '../src/device/web/browser-device';
import { start } from '../src/entry/start';
import { injectFaults } from './stand-ins';

start(
  injectFaults(
    browserDevice,
    (fault) => Boolean(sessionStorage.getItem('faults')?.includes(fault)),
    () => alert('A phone would open its system settings now.'),
  ),
);
