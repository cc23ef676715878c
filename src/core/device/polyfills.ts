// Hermes lacks these globals, and the PDF libraries need them.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

for (const [name, value] of Object.entries({ TextDecoder, structuredClone })) {
  if (!(name in globalThis)) Object.assign(globalThis, { [name]: value });
}
