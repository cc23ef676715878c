import { MainBundlePath, readFileAssets } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';

import type { FontName } from '../../config/theme';
import { readNativeFile } from './nativeFiles';

export async function loadDeviceFont(name: FontName): Promise<Uint8Array> {
  if (Platform.OS === 'android') {
    return fromBase64(await readFileAssets(`fonts/${name}.ttf`, 'base64'));
  }
  return readNativeFile(`${MainBundlePath}/${name}.ttf`);
}
