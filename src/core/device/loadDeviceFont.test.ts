import { Platform } from 'react-native';

import { nativeFiles, nativeFileSystem } from '../../../test/phone/nativeModules';
import { loadDeviceFont } from './loadDeviceFont';

describe('loadDeviceFont', () => {
  it('reads from the main bundle on iOS', async () => {
    nativeFiles.set('/bundle/Inter-Regular.ttf', 'AP+A');

    expect(await loadDeviceFont('Inter-Regular')).toHaveLength(3);
  });

  it('rejects for a missing font', async () => {
    await expect(loadDeviceFont('Inter-Medium')).rejects.toThrow('ENOENT');
  });

  it('reads from the assets on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    nativeFileSystem.readFileAssets.mockResolvedValueOnce('AP+A');

    await loadDeviceFont('Inter-Regular');
    platform.restore();

    expect(nativeFileSystem.readFileAssets).toHaveBeenCalledWith('fonts/Inter-Regular.ttf');
  });
});
