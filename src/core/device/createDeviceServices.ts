import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../services';
import { createDeviceAudioOutput } from './deviceAudioOutput';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceHaptics } from './deviceHaptics';
import { deviceShareSheet } from './deviceShareSheet';
import { loadDeviceFont } from './loadDeviceFont';

export function createDeviceServices(): Services {
  return {
    fileSystem: deviceFileSystem,
    keyValueStorage: createAsyncStorage('cambiata'),
    audioOutput: createDeviceAudioOutput(),
    shareSheet: deviceShareSheet,
    filePicker: deviceFilePicker,
    haptics: deviceHaptics,
    loadFontBytes: loadDeviceFont,
  };
}
