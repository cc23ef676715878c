import { fromBase64 } from '@exodus/bytes/base64.js';

import type { FontName } from '../../src/config/theme';

declare const EMBEDDED_FONTS: Record<FontName, string>;

/** Decodes base64, as `loadDeviceFont` does on a phone. */
export async function loadEmbeddedFont(name: FontName): Promise<Uint8Array> {
  return fromBase64(EMBEDDED_FONTS[name]);
}
