import '@expo/metro-runtime';
import { browserDevice } from '../device/web/browser-device';
import { start } from './start';

start(browserDevice);
