import { createStore, del, entries, get, set } from 'idb-keyval';

import { createRange } from '../../src/core/collections';
import type { FileSystem } from '../../src/core/services';

type Entry = { kind: 'directory' } | { kind: 'file'; bytes: Uint8Array; modifiedAtMs: number };

const store = createStore('cambiata', 'files');

async function getFile(filePath: string) {
  const entry = await get<Entry>(filePath, store);
  if (entry?.kind !== 'file') throw new Error(`path "${filePath}" is not a file`);
  return entry;
}

/** The documents directory, kept in IndexedDB so that it survives a reload. */
export const browserFileSystem: FileSystem = {
  async listFiles(directory) {
    const prefix = directory && `${directory}/`;
    return (await entries<string, Entry>(store)).flatMap(([entryPath, entry]) => {
      const name = entryPath.slice(prefix.length);
      const isListed = entry.kind === 'file' && entryPath.startsWith(prefix) && !name.includes('/');
      return isListed
        ? { name, byteCount: entry.bytes.length, modifiedAtMs: entry.modifiedAtMs }
        : [];
    });
  },
  hasPath: async (entryPath) => (await get(entryPath, store)) !== undefined,
  readFile: async (filePath) => (await getFile(filePath)).bytes,
  writeFile: (filePath, bytes) =>
    set(filePath, { kind: 'file', bytes, modifiedAtMs: Date.now() }, store),
  async moveFile(sourcePath, targetPath) {
    await set(targetPath, await getFile(sourcePath), store);
    await del(sourcePath, store);
  },
  deleteFile: (filePath) => del(filePath, store),
  async createDirectory(directory) {
    const names = directory.split('/');
    for (const depth of createRange(1, names.length)) {
      await set(names.slice(0, depth).join('/'), { kind: 'directory' }, store);
    }
  },
};
