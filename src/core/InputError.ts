import { BYTES_PER_MEGABYTE } from '../config/limits';

/** A file that the app cannot accept. `message` names the cause and is shown to the user. */
export class InputError extends Error {
  override readonly name = 'InputError';
}

/** Throws when `byteCount` exceeds `maxByteCount`. */
export function assertFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new InputError(
      `The file is larger than the limit of ${maxByteCount / BYTES_PER_MEGABYTE} MB.`,
    );
  }
}
