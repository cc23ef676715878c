import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import type { FilePicker } from '../services';
import { readNativeFile } from './nativeFiles';

/** A picked URI may belong to another app's provider, so the bytes are read from a local copy. */
async function readPickedFile(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri "${uri}": ${copy.copyError}`);
  }
  return readNativeFile(decodeURIComponent(copy.localUri));
}

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    try {
      // Neither platform has a type for MusicXML, so the picker offers every file.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      return {
        name: name ?? 'Imported score',
        byteCount: size ?? undefined,
        readBytes: () => readPickedFile(uri),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
      throw error;
    }
  },
};
