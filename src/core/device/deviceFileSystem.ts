import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { FileSystem } from '../services';
import { readNativeFile, writeNativeFile } from './nativeFiles';

function resolvePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

export const deviceFileSystem: FileSystem = {
  async listFiles(directory) {
    const entries = await readDir(resolvePath(directory));
    return entries
      .filter((entry) => entry.isFile())
      .map(({ name, size, mtime }) => ({
        name,
        byteCount: size,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }));
  },
  hasPath: (relativePath) => exists(resolvePath(relativePath)),
  readFile: (relativePath) => readNativeFile(resolvePath(relativePath)),
  writeFile: (relativePath, bytes) => writeNativeFile(resolvePath(relativePath), bytes),
  moveFile: (sourcePath, targetPath) => moveFile(resolvePath(sourcePath), resolvePath(targetPath)),
  deleteFile: (relativePath) => unlink(resolvePath(relativePath)),
  createDirectory: (relativePath) => mkdir(resolvePath(relativePath)),
};
