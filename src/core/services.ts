import type { FontName } from '../config/theme';
import type { AudioGraph, SampleBuffer } from './playback/audioGraph';

export interface FileInfo {
  readonly name: string;
  readonly byteCount: number;
  readonly modifiedAtMs: number;
}

/** Paths are relative to the app's documents directory, which is `''`. */
export interface FileSystem {
  /** Lists regular files. Rejects when `directory` is missing. */
  listFiles(directory: string): Promise<FileInfo[]>;
  hasPath(path: string): Promise<boolean>;
  readFile(path: string): Promise<Uint8Array>;
  /** Not atomic: a failure can leave a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** `targetPath` must not exist: iOS would reject, and Android would overwrite it. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Rejects when `path` is missing. */
  deleteFile(path: string): Promise<void>;
  /** Creates missing parents, and succeeds when `path` exists. */
  createDirectory(path: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

export interface ShareSheet {
  /** Resolves to the path of the shared file, also when the user cancels. */
  shareFile(file: SharedFile): Promise<string>;
}

export interface PickedFile {
  readonly name: string;
  /** Undefined when the file's provider does not report a size. */
  readonly byteCount: number | undefined;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}

export type HapticEvent = 'step' | 'write' | 'delete';

export interface Haptics {
  triggerFeedback(event: HapticEvent): void;
}

export interface AudioOutput {
  /** Returns the shared context, creating it on first use. Called before every sound. */
  acquireContext(): Promise<AudioGraph>;
  /** Decodes `assets/samples/<name>.mp3`. */
  loadSample(name: string): Promise<SampleBuffer>;
  /** `listener` runs when a call or another app takes the audio. */
  setInterruptionListener(listener: () => void): void;
}

export type FontLoader = (name: FontName) => Promise<Uint8Array>;

/** The device capabilities that an entry point hands to `App`. */
export interface Services {
  readonly fileSystem: FileSystem;
  readonly keyValueStorage: KeyValueStorage;
  readonly audioOutput: AudioOutput;
  readonly shareSheet: ShareSheet;
  readonly filePicker: FilePicker;
  readonly haptics: Haptics;
  readonly loadFontBytes: FontLoader;
}
