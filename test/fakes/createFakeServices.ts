import { readFileSync } from 'node:fs';

import type { FontName } from '../../src/config/theme';
import type { HapticEvent, KeyValueStorage, SharedFile, ShareSheet } from '../../src/core/services';
import { FakeAudioOutput } from './FakeAudioOutput';
import { FakeFileSystem } from './FakeFileSystem';

export class FakeKeyValueStorage implements KeyValueStorage {
  private readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  shouldThrow = false;

  async shareFile(file: SharedFile): Promise<string> {
    if (this.shouldThrow) throw new Error('the share sheet failed to open');
    this.sharedFiles.push(file);
    return `/caches/${file.name}`;
  }
}

export async function loadFontFromDisk(name: FontName): Promise<Uint8Array> {
  return new Uint8Array(readFileSync(`assets/fonts/${name}.ttf`));
}

export function createFakeServices() {
  const hapticEvents: HapticEvent[] = [];
  return {
    fileSystem: new FakeFileSystem(),
    keyValueStorage: new FakeKeyValueStorage(),
    audioOutput: new FakeAudioOutput(),
    shareSheet: new FakeShareSheet(),
    filePicker: { pickFile: async () => undefined },
    haptics: {
      events: hapticEvents,
      triggerFeedback: (event: HapticEvent) => void hapticEvents.push(event),
    },
    loadFontBytes: loadFontFromDisk,
  };
}
