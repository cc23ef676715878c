import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { QUARANTINE_DIRECTORY, QUARANTINE_RECORD_DIRECTORY } from '../../config/storage';
import { sortBy } from '../collections';
import type { FileInfo, FileSystem } from '../services';
import { findFreeName } from './fileOperations';

const recordSchema = z.object({
  originalName: z.string(),
  setAsideAt: z.iso.datetime(),
  reason: z.string(),
});

export interface QuarantinedFile extends Readonly<z.infer<typeof recordSchema>> {
  /** The file's name in `QUARANTINE_DIRECTORY`. */
  readonly storedName: string;
}

/** Moves a file out of the library. The record is written first, so a moved file always has one. */
export async function quarantineFile(
  fileSystem: FileSystem,
  originalName: string,
  reason: string,
): Promise<void> {
  await fileSystem.createDirectory(QUARANTINE_RECORD_DIRECTORY);
  const storedName = await findFreeName(originalName, (name) =>
    fileSystem.hasPath(`${QUARANTINE_DIRECTORY}/${name}`),
  );
  const record = { originalName, setAsideAt: new Date().toISOString(), reason };
  await fileSystem.writeFile(
    `${QUARANTINE_RECORD_DIRECTORY}/${storedName}`,
    utf8fromStringLoose(JSON.stringify(record, null, 2)),
  );
  await fileSystem.moveFile(originalName, `${QUARANTINE_DIRECTORY}/${storedName}`);
}

async function readRecord(
  fileSystem: FileSystem,
  { name, modifiedAtMs }: FileInfo,
): Promise<QuarantinedFile> {
  try {
    const text = legacyHookDecode(
      await fileSystem.readFile(`${QUARANTINE_RECORD_DIRECTORY}/${name}`),
    );
    return { ...recordSchema.parse(JSON.parse(text)), storedName: name };
  } catch {
    return {
      originalName: name,
      storedName: name,
      setAsideAt: new Date(modifiedAtMs).toISOString(),
      reason: 'The note of why this file was set aside is missing.',
    };
  }
}

/** Newest first. */
export async function listQuarantinedFiles(fileSystem: FileSystem): Promise<QuarantinedFile[]> {
  if (!(await fileSystem.hasPath(QUARANTINE_DIRECTORY))) return [];
  const files = (await fileSystem.listFiles(QUARANTINE_DIRECTORY)).filter(
    ({ name }) => !name.startsWith('.'),
  );
  const records = await Promise.all(files.map((file) => readRecord(fileSystem, file)));
  return sortBy(records, ({ setAsideAt }) => -Date.parse(setAsideAt));
}
