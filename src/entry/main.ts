import { preventAutoHideAsync } from 'expo-splash-screen';
import { phoneDevice } from '../device/phone/phone-device';
import { clearTemporaryFiles } from '../device/phone/temporary-files';
import { start } from './start';

void preventAutoHideAsync();
clearTemporaryFiles();
start(phoneDevice);
