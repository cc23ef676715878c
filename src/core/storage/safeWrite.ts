import { BACKUP_FILE_SUFFIX, TEMPORARY_FILE_SUFFIX } from '../../config/storage';
import { sortBy } from '../collections';
import { InputError } from '../InputError';
import type { FileInfo, FileSystem } from '../services';
import { deleteIfPresent, readExercise } from './fileOperations';
import { quarantineFile } from './quarantine';

/**
 * Replaces the file `name` so that a whole version is on disk at every step. iOS cannot move a
 * file onto another, so the current file is renamed to a backup first.
 */
export async function replaceFile(
  fileSystem: FileSystem,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const temporaryName = name + TEMPORARY_FILE_SUFFIX;
  const backupName = name + BACKUP_FILE_SUFFIX;
  await fileSystem.writeFile(temporaryName, bytes);
  if (await fileSystem.hasPath(name)) {
    await deleteIfPresent(fileSystem, backupName);
    await fileSystem.moveFile(name, backupName);
  }
  await fileSystem.moveFile(temporaryName, name);
  // The new version is in place. A backup that stays is removed by the next save or recovery.
  await deleteIfPresent(fileSystem, backupName).catch(() => undefined);
}

/** Deletes the temporary and backup files that an interrupted `replaceFile` of `name` left. */
export async function deleteWorkingFiles(fileSystem: FileSystem, name: string): Promise<void> {
  await deleteIfPresent(fileSystem, name + BACKUP_FILE_SUFFIX);
  await deleteIfPresent(fileSystem, name + TEMPORARY_FILE_SUFFIX);
}

/** Returns the names whose last `replaceFile` did not finish. */
export function listInterruptedNames(files: readonly FileInfo[]): string[] {
  const names = [TEMPORARY_FILE_SUFFIX, BACKUP_FILE_SUFFIX].flatMap((suffix) =>
    files
      .filter(({ name }) => name.endsWith(suffix))
      .map(({ name }) => name.slice(0, -suffix.length)),
  );
  return [...new Set(names)];
}

/** Puts the newest valid version of `name` in place and removes its working files. */
export async function recoverFile(fileSystem: FileSystem, name: string): Promise<void> {
  const temporaryName = name + TEMPORARY_FILE_SUFFIX;
  const versions: { name: string; updatedAtMs: number }[] = [];
  for (const versionName of [temporaryName, name, name + BACKUP_FILE_SUFFIX]) {
    if (!(await fileSystem.hasPath(versionName))) continue;
    const result = await readExercise(fileSystem, versionName);
    if (!(result instanceof InputError)) {
      versions.push({ name: versionName, updatedAtMs: Date.parse(result.updatedAt) });
    } else if (versionName !== temporaryName) {
      // A partial temporary file is expected after a crash. The other two were once whole.
      await quarantineFile(fileSystem, versionName, result.message);
    }
  }

  const [newest] = sortBy(versions, ({ updatedAtMs }) => -updatedAtMs);
  if (newest && newest.name !== name) {
    await deleteIfPresent(fileSystem, name);
    await fileSystem.moveFile(newest.name, name);
  }
  await deleteWorkingFiles(fileSystem, name);
}
