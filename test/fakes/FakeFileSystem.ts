import type { FileInfo, FileSystem } from '../../src/core/services';

export const PLATFORMS = ['ios', 'android'] as const;
export type FakePlatform = (typeof PLATFORMS)[number];

/** After a `crash` every operation rejects. With a `fullDisk` only those that need space do. */
export const FAILURE_KINDS = ['crash', 'fullDisk'] as const;
type FailureKind = (typeof FAILURE_KINDS)[number];

/** An in-memory documents directory with the behaviour of the file library on one platform. */
export class FakeFileSystem implements FileSystem {
  readonly files = new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>();
  readonly unreadablePaths = new Set<string>();
  readCount = 0;
  private readonly directories = new Set(['']);
  private clockMs = 0;
  private failure: { kind: FailureKind; remainingStepCount: number } | undefined;

  constructor(private readonly platform: FakePlatform = 'ios') {}

  /** True once the injected failure has struck. */
  get hasFailed(): boolean {
    return this.failure !== undefined && this.failure.remainingStepCount < 0;
  }

  /** Lets `stepCount` more steps that change the disk succeed. A write counts as two. */
  injectFailure(kind: FailureKind, stepCount = 0): void {
    this.failure = { kind, remainingStepCount: stepCount };
  }

  clearFailure(): void {
    this.failure = undefined;
  }

  /** Adds or replaces a file as another program would. */
  putFile(filePath: string, bytes: Uint8Array): void {
    this.files.set(filePath, { bytes, modifiedAtMs: ++this.clockMs });
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    this.assertRunning();
    if (!this.directories.has(directory)) throw new Error(`ENOENT: directory "${directory}"`);
    const prefix = directory && `${directory}/`;
    return [...this.files]
      .filter(([filePath]) => filePath.startsWith(prefix) && !filePath.includes('/', prefix.length))
      .map(([filePath, { bytes, modifiedAtMs }]) => ({
        name: filePath.slice(prefix.length),
        byteCount: bytes.length,
        modifiedAtMs,
      }));
  }

  async hasPath(entryPath: string): Promise<boolean> {
    this.assertRunning();
    return this.files.has(entryPath) || this.directories.has(entryPath);
  }

  async readFile(filePath: string): Promise<Uint8Array> {
    this.assertRunning();
    if (this.unreadablePaths.has(filePath)) throw new Error(`EIO: path "${filePath}"`);
    this.readCount++;
    return this.getFile(filePath).bytes;
  }

  async writeFile(filePath: string, bytes: Uint8Array): Promise<void> {
    this.beginStep(true);
    // Android truncates the file before it writes; iOS replaces it in one step.
    if (this.platform === 'android') this.putFile(filePath, bytes.slice(0, bytes.length / 2));
    this.beginStep(true);
    this.putFile(filePath, bytes);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.beginStep(true);
    if (this.platform === 'ios' && this.files.has(targetPath)) {
      throw new Error(`EEXIST: targetPath "${targetPath}"`);
    }
    this.files.set(targetPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(filePath: string): Promise<void> {
    this.beginStep(false);
    if (!this.files.delete(filePath)) throw new Error(`ENOENT: path "${filePath}"`);
  }

  async createDirectory(directory: string): Promise<void> {
    this.beginStep(true);
    directory
      .split('/')
      .forEach((_, index, names) => this.directories.add(names.slice(0, index + 1).join('/')));
  }

  private getFile(filePath: string) {
    const file = this.files.get(filePath);
    if (!file) throw new Error(`ENOENT: path "${filePath}"`);
    return file;
  }

  private assertRunning(): void {
    if (this.hasFailed && this.failure?.kind === 'crash') {
      throw new Error('the process has crashed');
    }
  }

  private beginStep(needsSpace: boolean): void {
    if (this.failure) this.failure.remainingStepCount--;
    this.assertRunning();
    if (this.hasFailed && needsSpace) throw new Error('ENOSPC');
  }
}
