import { nativeFiles, nativeFileSystem } from '../../../test/phone/nativeModules';
import { deviceFileSystem } from './deviceFileSystem';

const BYTES = Uint8Array.of(0, 255, 128);

beforeEach(() => nativeFiles.clear());

describe('deviceFileSystem', () => {
  it('writes base64 into the documents directory', async () => {
    await deviceFileSystem.writeFile('Week 1.json', BYTES);

    expect([...nativeFiles]).toEqual([['/documents/Week 1.json', 'AP+A']]);
  });

  it('reads bytes that are not valid text', async () => {
    nativeFiles.set('/documents/Week 1.json', 'AP+A');

    expect([...(await deviceFileSystem.readFile('Week 1.json'))]).toEqual([...BYTES]);
  });

  it('lists files without directories, with times in milliseconds', async () => {
    nativeFileSystem.readDir.mockResolvedValueOnce([
      { name: 'set-aside', type: '1' },
      { name: 'a.json', size: 7, mtime: 1.5, type: '0' },
    ]);

    expect(await deviceFileSystem.listFiles('')).toEqual([
      { name: 'a.json', byteCount: 7, modifiedAtMs: 1500 },
    ]);
  });

  const operations = [
    ['listFiles', 'readDir'],
    ['hasPath', 'exists'],
    ['readFile', 'readFile'],
    ['writeFile', 'writeFile'],
    ['moveFile', 'moveFile'],
    ['deleteFile', 'unlink'],
    ['createDirectory', 'mkdir'],
  ];

  it.each(operations)('%s sends an absolute path to %s', async (method, nativeMethod) => {
    nativeFiles.set('/documents/a', '');

    await deviceFileSystem[method]('a', BYTES);

    expect(nativeFileSystem[nativeMethod].mock.lastCall[0]).toBe('/documents/a');
  });

  it.each(operations)('%s passes on a rejection of %s', async (method, nativeMethod) => {
    nativeFileSystem[nativeMethod].mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(deviceFileSystem[method]('a', BYTES)).rejects.toThrow('ENOSPC');
  });
});
