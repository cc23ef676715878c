import { randomBytes } from 'node:crypto';
import path from 'node:path';

// Fakes of the native modules only. The libraries' JavaScript runs as it does on a phone.

const REGULAR_FILE_TYPE = '0';

/** Base64 content by absolute path. */
export const nativeFiles = new Map<string, string>();

export const nativeFileSystem = {
  getConstants: () => ({
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    MainBundlePath: '/bundle',
    FileTypeRegular: REGULAR_FILE_TYPE,
    FileTypeDirectory: '1',
  }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  readDir: jest.fn(async (directory: string) =>
    [...nativeFiles]
      .filter(([filePath]) => filePath.startsWith(directory))
      .map(([filePath, { length }]) => ({
        name: path.posix.basename(filePath),
        size: length,
        mtime: 1,
        type: REGULAR_FILE_TYPE,
      })),
  ),
  exists: jest.fn(async (filePath: string) => nativeFiles.has(filePath)),
  readFile: jest.fn(
    async (filePath: string) =>
      nativeFiles.get(filePath) ?? Promise.reject(new Error(`ENOENT: path "${filePath}"`)),
  ),
  readFileAssets: jest.fn(),
  writeFile: jest.fn(
    async (filePath: string, content: string) => void nativeFiles.set(filePath, content),
  ),
  moveFile: jest.fn(async (sourcePath: string, targetPath: string) => {
    nativeFiles.set(targetPath, nativeFiles.get(sourcePath) ?? '').delete(sourcePath);
  }),
  unlink: jest.fn(async (filePath: string) => void nativeFiles.delete(filePath)),
  mkdir: jest.fn(async () => undefined),
};

export const nativeShare = {
  getConstants: () => ({}),
  open: jest.fn(async () => ({ success: true })),
};
export const nativePicker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
export const nativeHaptics = { trigger: jest.fn() };
export const nativeStorage = {
  getValues: jest.fn(async () => []),
  setValues: jest.fn(async () => []),
};

export const nativeModules = new Map<string, unknown>(
  Object.entries({
    ReactNativeFs: nativeFileSystem,
    RNShare: nativeShare,
    RNDocumentPicker: nativePicker,
    RNHapticFeedback: nativeHaptics,
    RNAsyncStorage: nativeStorage,
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 47, bottom: 34, left: 0, right: 0 },
        },
      }),
    },
  }),
);
