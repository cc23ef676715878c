import { MAX_IMPORT_FILE_BYTES } from '../../../config/limits';
import { getItem } from '../../collections';
import { createBaseName } from '../../fileName';
import { assertFileSize, InputError } from '../../InputError';
import type { FilePicker, PickedFile } from '../../services';
import { listReadings } from './importChoices';
import { createImport } from './importMusicXml';
import { readSourceScore, type SourceScore } from './readSourceScore';

export type ImportAttempt = { readonly fileName: string | undefined } & (
  | { readonly status: 'readable'; readonly score: SourceScore }
  | { readonly status: 'refused'; readonly message: string }
);

/** Lets the user pick a file and reads it. Resolves to undefined when the user cancels. */
export async function pickImport(filePicker: FilePicker): Promise<ImportAttempt | undefined> {
  let file: PickedFile | undefined;
  try {
    file = await filePicker.pickFile();
    if (!file) return undefined;
    assertFileSize(file.byteCount ?? 0, MAX_IMPORT_FILE_BYTES);
    const score = readSourceScore(await file.readBytes());
    // A file whose likeliest reading fails is refused here, before the review screen.
    createImport(score, getItem(listReadings(score), 0));
    const title = score.title ?? createBaseName(file.name.replace(/\.\w+$/, ''));
    return { status: 'readable', fileName: file.name, score: { ...score, title } };
  } catch (error) {
    return { status: 'refused', fileName: file?.name, message: getImportErrorMessage(error) };
  }
}

export function getImportErrorMessage(error: unknown): string {
  return error instanceof InputError
    ? error.message
    : 'The file could not be opened. Check that it is stored on this device.';
}
