import { nativeStorage } from '../../../test/phone/nativeModules';
import { DEFAULT_SETTINGS } from '../../config/settings';
import { readSettings, writeSettings } from '../storage/settings';
import { createDeviceServices } from './createDeviceServices';

describe('the device’s key-value storage', () => {
  it('writes the settings into the app’s database', async () => {
    await writeSettings(createDeviceServices().keyValueStorage, DEFAULT_SETTINGS);

    expect(nativeStorage.setValues).toHaveBeenCalledWith('cambiata', [
      { key: 'settings', value: JSON.stringify(DEFAULT_SETTINGS) },
    ]);
  });

  it('gives the default settings when reading rejects', async () => {
    nativeStorage.getValues.mockRejectedValueOnce(new Error('database is locked'));

    expect(await readSettings(createDeviceServices().keyValueStorage)).toEqual(DEFAULT_SETTINGS);
  });
});
