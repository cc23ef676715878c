import { nativeShare } from '../../../test/phone/nativeModules';
import { deviceShareSheet } from './deviceShareSheet';

const FILE = { name: 'Übung & B♭.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1) };

describe('deviceShareSheet', () => {
  it('shares an encoded URL in the caches directory', async () => {
    await deviceShareSheet.shareFile(FILE);

    expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
      urls: ['file:///caches/%C3%9Cbung%20&%20B%E2%99%AD.pdf'],
      type: 'application/pdf',
    });
  });

  it('resolves when the user cancels', async () => {
    nativeShare.open.mockResolvedValueOnce({ success: false });

    await expect(deviceShareSheet.shareFile(FILE)).resolves.toBe('/caches/Übung & B♭.pdf');
  });

  it('passes on a rejection', async () => {
    nativeShare.open.mockRejectedValueOnce(new Error('no activity'));

    await expect(deviceShareSheet.shareFile(FILE)).rejects.toThrow('no activity');
  });
});
