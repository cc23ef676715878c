import { MAX_EXERCISE_FILE_BYTES } from '../../config/limits';
import type { Exercise } from '../exercise/model';
import { assertFileSize, InputError } from '../InputError';
import type { FileSystem } from '../services';
import { decodeExerciseFile } from './exerciseFile';

export async function deleteIfPresent(fileSystem: FileSystem, filePath: string): Promise<void> {
  if (await fileSystem.hasPath(filePath)) await fileSystem.deleteFile(filePath);
}

/** Returns `fileName`, or "name 2.json", "name 3.json" and so on, whichever is first free. */
export async function findFreeName(
  fileName: string,
  isTaken: (name: string) => Promise<boolean>,
): Promise<string> {
  let name = fileName;
  for (let number = 2; await isTaken(name); number++) {
    name = fileName.replace(/(\.[^.]*)?$/, ` ${number}$1`);
  }
  return name;
}

/** Resolves to an `InputError` when the content is invalid. Rejects when reading fails. */
export async function readExercise(
  fileSystem: FileSystem,
  name: string,
  byteCount = 0,
): Promise<Exercise | InputError> {
  try {
    assertFileSize(byteCount, MAX_EXERCISE_FILE_BYTES);
    return decodeExerciseFile(await fileSystem.readFile(name));
  } catch (error) {
    if (error instanceof InputError) return error;
    throw error;
  }
}
