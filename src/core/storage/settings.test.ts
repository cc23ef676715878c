import { FakeKeyValueStorage } from '../../../test/fakes/createFakeServices';
import { DEFAULT_SETTINGS } from '../../config/settings';
import { readSettings } from './settings';

async function readStoredText(text) {
  const storage = new FakeKeyValueStorage();
  await storage.setItem('settings', text);
  return readSettings(storage);
}

describe('readSettings', () => {
  it('gives the defaults on a fresh install', async () => {
    expect(await readSettings(new FakeKeyValueStorage())).toEqual(DEFAULT_SETTINGS);
  });

  it('replaces only the invalid values', async () => {
    const settings = await readStoredText(
      '{"tempo": 900, "lineInstrument": "kazoo", "showLater": false}',
    );

    expect(settings).toEqual({ ...DEFAULT_SETTINGS, showLater: false });
  });

  it.each(['{"tempo":', 'null'])('gives the defaults for the text %s', async (text) => {
    expect(await readStoredText(text)).toEqual(DEFAULT_SETTINGS);
  });
});
