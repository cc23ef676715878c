// Defines the globals that React Native provides on a phone and the standalone Hermes VM lacks.
// Import this module first in every entry point for `buildEngineBundle`.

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
    crypto: { getRandomValues },
    performance: { now: Date.now },
  });
}
