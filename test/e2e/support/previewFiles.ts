import type { Page } from '@playwright/test';

// Reads and writes the preview's stored files, as a file browser would on a phone.

export function writePreviewFiles(page: Page, files: Record<string, string>): Promise<unknown> {
  return page.evaluate(async (entries) => {
    const request = indexedDB.open('cambiata');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    for (const [filePath, text] of entries) {
      transaction
        .objectStore('files')
        .put(
          { kind: 'file', bytes: new TextEncoder().encode(text), modifiedAtMs: Date.now() },
          filePath,
        );
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, Object.entries(files));
}

export function readPreviewFile(page: Page, filePath: string): Promise<string> {
  return page.evaluate(async (key) => {
    const request = indexedDB.open('cambiata');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const entry = request.result.transaction('files').objectStore('files').get(key);
    await new Promise((resolve) => (entry.onsuccess = resolve));
    return new TextDecoder().decode(entry.result.bytes);
  }, filePath);
}
