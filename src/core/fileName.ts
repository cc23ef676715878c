import { MAX_FILE_NAME_LENGTH } from '../config/limits';

/** Control characters, lone surrogates, and what file systems or file URLs reserve. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Bidi_Control}"#%*/:<>?\\|]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;
const FALLBACK_NAME = 'Exercise';

/** Returns a file name without extension that resembles `title` and is safe everywhere. */
export function createBaseName(title: string): string {
  const words = title.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const name = [...words]
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  if (WINDOWS_DEVICE_NAME.test(name)) return `${FALLBACK_NAME} ${name}`;
  return name || FALLBACK_NAME;
}
