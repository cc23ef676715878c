import { v4 as createUuid } from 'uuid';

import {
  BACKUP_FILE_SUFFIX,
  BATCH_FILE_COUNT,
  EXERCISE_FILE_EXTENSION,
  FIRST_BATCH_FILE_COUNT,
} from '../../config/storage';
import { sortBy } from '../collections';
import type { Exercise } from '../exercise/model';
import { createBaseName } from '../fileName';
import { InputError } from '../InputError';
import type { FileInfo, FileSystem } from '../services';
import { encodeExerciseFile } from './exerciseFile';
import { exerciseSchema } from './exerciseSchema';
import { deleteIfPresent, findFreeName, readExercise } from './fileOperations';
import { listQuarantinedFiles, quarantineFile, type QuarantinedFile } from './quarantine';
import { deleteWorkingFiles, listInterruptedNames, recoverFile, replaceFile } from './safeWrite';

interface StoredFile {
  /** The exercise as the file holds it. */
  readonly content: Exercise;
  /** `content`, under a new id when another file already has its id. */
  readonly exercise: Exercise;
  readonly updatedAtMs: number;
  /** The directory entry at the last read; undefined after a write. */
  readonly info?: FileInfo;
}

export interface LoadReport {
  readonly quarantinedFiles: QuarantinedFile[];
  /** Files that could not be accessed this time. They stay where they are. */
  readonly inaccessibleFileNames: string[];
}

function isExerciseFile({ name }: FileInfo): boolean {
  return name.toLowerCase().endsWith(EXERCISE_FILE_EXTENSION) && !name.startsWith('.');
}

/** Parsing puts the keys in one order. */
function hasSameContent(first: Exercise, second: Exercise): boolean {
  return (
    JSON.stringify(exerciseSchema.parse(first)) === JSON.stringify(exerciseSchema.parse(second))
  );
}

/** Keeps each exercise in one JSON file, in a directory that people can also change by hand. */
export class ExerciseStore {
  private readonly filesByName = new Map<string, StoredFile>();
  private readonly namesById = new Map<string, string>();
  private readonly deletedIds = new Set<string>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly fileSystem: FileSystem) {}

  /** Returns the exercises known to be on disk, newest first. */
  listExercises(): Exercise[] {
    return [...this.filesByName.values()]
      .sort((left, right) => right.updatedAtMs - left.updatedAtMs)
      .map(({ exercise }) => exercise);
  }

  /** Reads new and changed files, newest first, and calls `onBatch` after each batch of them. */
  async loadExercises(onBatch: () => void = () => undefined): Promise<LoadReport> {
    const inaccessibleFileNames: string[] = [];
    const loadBatch = async (files: readonly FileInfo[]) => {
      for (const file of files) {
        await this.loadFile(file).catch(() => inaccessibleFileNames.push(file.name));
      }
      onBatch();
    };

    const remainingFiles = await this.enqueueTask(async () => {
      const changedFiles = this.reconcileFiles(
        await this.listRecoveredFiles(inaccessibleFileNames),
      );
      await loadBatch(changedFiles.slice(0, FIRST_BATCH_FILE_COUNT));
      return changedFiles.slice(FIRST_BATCH_FILE_COUNT);
    });
    // Each batch is a task of its own, so a save never waits for a large library.
    for (let index = 0; index < remainingFiles.length; index += BATCH_FILE_COUNT) {
      await this.enqueueTask(() =>
        loadBatch(remainingFiles.slice(index, index + BATCH_FILE_COUNT)),
      );
    }
    return {
      quarantinedFiles: await listQuarantinedFiles(this.fileSystem),
      inaccessibleFileNames: [...new Set(inaccessibleFileNames)],
    };
  }

  /** Does nothing for an exercise that has been deleted. */
  saveExercise(exercise: Exercise): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.deletedIds.has(exercise.id)) return;
      const name =
        (await this.findReplaceableName(exercise.id)) ?? (await this.createFileName(exercise));
      const previousTitle = this.filesByName.get(name)?.exercise.title ?? exercise.title;
      await replaceFile(this.fileSystem, name, encodeExerciseFile(exercise));
      this.registerFile(name, exercise);

      if (
        createBaseName(previousTitle).toLowerCase() === createBaseName(exercise.title).toLowerCase()
      ) {
        return;
      }
      const newName = await this.createFileName(exercise);
      await deleteWorkingFiles(this.fileSystem, name);
      await this.fileSystem.moveFile(name, newName);
      this.unregisterFile(name);
      this.registerFile(newName, exercise);
    });
  }

  deleteExercise(id: string): Promise<void> {
    return this.enqueueTask(async () => {
      const name = this.namesById.get(id);
      if (name !== undefined) {
        await deleteWorkingFiles(this.fileSystem, name);
        await deleteIfPresent(this.fileSystem, name);
        this.unregisterFile(name);
      }
      this.deletedIds.add(id);
    });
  }

  /** Runs file operations one task at a time, in order of request. */
  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private registerFile(name: string, content: Exercise, info?: FileInfo): void {
    this.unregisterFile(name);
    const exercise = this.namesById.has(content.id) ? { ...content, id: createUuid() } : content;
    this.filesByName.set(name, {
      content,
      exercise,
      updatedAtMs: Date.parse(content.updatedAt),
      info,
    });
    this.namesById.set(exercise.id, name);
    this.deletedIds.delete(exercise.id);
  }

  private unregisterFile(name: string): void {
    const file = this.filesByName.get(name);
    if (file) this.namesById.delete(file.exercise.id);
    this.filesByName.delete(name);
  }

  /** Recovers interrupted saves, adding those that fail to `failedNames`, and lists the result. */
  private async listRecoveredFiles(failedNames: string[]): Promise<FileInfo[]> {
    const files = await this.fileSystem.listFiles('');
    const interruptedNames = listInterruptedNames(files);
    for (const name of interruptedNames) {
      await recoverFile(this.fileSystem, name).catch(() => failedNames.push(name));
    }
    return interruptedNames.length > 0 ? this.fileSystem.listFiles('') : files;
  }

  /** Unregisters what is no longer in `files`, and returns those to read, newest first. */
  private reconcileFiles(files: readonly FileInfo[]): FileInfo[] {
    const names = new Set(files.map(({ name }) => name));
    for (const name of [...this.filesByName.keys()]) {
      if (!names.has(name)) this.unregisterFile(name);
    }
    const changedFiles = files
      .filter(isExerciseFile)
      .filter(({ name, byteCount, modifiedAtMs }) => {
        const info = this.filesByName.get(name)?.info;
        return info?.modifiedAtMs !== modifiedAtMs || info.byteCount !== byteCount;
      });
    return sortBy(changedFiles, ({ modifiedAtMs }) => -modifiedAtMs);
  }

  private async loadFile(info: FileInfo): Promise<void> {
    const result = await readExercise(this.fileSystem, info.name, info.byteCount);
    const knownFile = this.filesByName.get(info.name);
    if (result instanceof InputError) {
      this.unregisterFile(info.name);
      await quarantineFile(this.fileSystem, info.name, result.message);
    } else if (knownFile && hasSameContent(knownFile.content, result)) {
      this.filesByName.set(info.name, { ...knownFile, info });
    } else {
      this.registerFile(info.name, result, info);
    }
  }

  /** Returns the file name of exercise `id`, unless another program has changed that file. */
  private async findReplaceableName(id: string): Promise<string | undefined> {
    const name = this.namesById.get(id);
    if (name === undefined || !(await this.fileSystem.hasPath(name))) return name;
    const knownFile = this.filesByName.get(name);
    const current = await readExercise(this.fileSystem, name);
    if (
      knownFile &&
      !(current instanceof InputError) &&
      hasSameContent(knownFile.content, current)
    ) {
      return name;
    }
    this.unregisterFile(name);
    return undefined;
  }

  private createFileName({ title }: Exercise): Promise<string> {
    return findFreeName(
      createBaseName(title) + EXERCISE_FILE_EXTENSION,
      async (name) =>
        this.filesByName.has(name) ||
        (await this.fileSystem.hasPath(name)) ||
        this.fileSystem.hasPath(name + BACKUP_FILE_SUFFIX),
    );
  }
}
