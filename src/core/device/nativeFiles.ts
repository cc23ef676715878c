import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

// The file library passes base64 through untouched, and its own decoding is slow on Hermes.

export async function readNativeFile(absolutePath: string): Promise<Uint8Array> {
  return fromBase64(await readFile(absolutePath, 'base64'));
}

export function writeNativeFile(absolutePath: string, bytes: Uint8Array): Promise<void> {
  return writeFile(absolutePath, toBase64(bytes), 'base64');
}
