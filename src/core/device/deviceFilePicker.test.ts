import { nativeFiles, nativePicker } from '../../../test/phone/nativeModules';
import { deviceFilePicker } from './deviceFilePicker';

beforeEach(() =>
  nativePicker.pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'score.mxl', size: 3 }]),
);

describe('deviceFilePicker', () => {
  it('reads the bytes from a local copy', async () => {
    nativePicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'success', localUri: 'file:///caches/a%20b/import' },
    ]);
    nativeFiles.set('/caches/a b/import', 'AP+A');

    const file = await deviceFilePicker.pickFile();

    expect([...(await file.readBytes())]).toEqual([0, 255, 128]);
  });

  it('resolves to undefined when the user cancels', async () => {
    nativePicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    await expect(deviceFilePicker.pickFile()).resolves.toBeUndefined();
  });

  it('passes on any other rejection', async () => {
    nativePicker.pick.mockRejectedValueOnce(new Error('no presenter'));

    await expect(deviceFilePicker.pickFile()).rejects.toThrow('no presenter');
  });

  it('rejects when the copy fails', async () => {
    nativePicker.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'offline' }]);

    const file = await deviceFilePicker.pickFile();

    await expect(file.readBytes()).rejects.toThrow('offline');
  });
});
