// Defines the globals that React Native provides on a phone and the standalone Hermes VM lacks.
// Import this module first in every entry point for `buildEngineBundle`.

import { fromBase64 } from '@exodus/bytes/base64.js';
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

// Loads the decoder now. Loaded after `atob` is defined, it would call that and recurse.
fromBase64('');

function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.set(bytes.map(() => Math.random() * 256));
  return bytes;
}

function getElementAt(this: unknown[], index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

if ('HermesInternal' in globalThis) {
  Object.defineProperty(Array.prototype, 'at', { value: getElementAt });
  Object.assign(globalThis, {
    console: { log: print, warn: print, error: print },
    atob: (text: string) => latin1toString(fromBase64(text)),
    crypto: { getRandomValues },
    TextEncoder,
    performance: { now: Date.now },
  });
}
