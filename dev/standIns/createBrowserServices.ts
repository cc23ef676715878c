import type { AudioOutput, PickedFile, Services, SharedFile } from '../../src/core/services';
import { fetchAsset } from './browserAssets';
import { browserFileSystem } from './browserFileSystem';

function createBrowserAudioOutput(): AudioOutput {
  let context: AudioContext | undefined;
  let interruptionListener: (() => void) | undefined;
  function getContext(): AudioContext {
    context ??= new AudioContext();
    context.onstatechange = () => context?.state === 'interrupted' && interruptionListener?.();
    return context;
  }
  return {
    acquireContext: async () => getContext(),
    loadSample: async (name) =>
      getContext().decodeAudioData(await fetchAsset(`samples/${name}.mp3`)),
    setInterruptionListener(listener) {
      interruptionListener = listener;
    },
  };
}

async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<string> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return href;
}

function pickBrowserFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.musicxml,.xml,.mxl',
    });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        },
      );
    };
    input.click();
  });
}

const VIBRATION_MS = 5;

export function createBrowserServices(): Services {
  return {
    fileSystem: { ...browserFileSystem },
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    audioOutput: createBrowserAudioOutput(),
    shareSheet: { shareFile: downloadFile },
    filePicker: { pickFile: pickBrowserFile },
    haptics: { triggerFeedback: () => navigator.vibrate?.(VIBRATION_MS) },
    loadFontBytes: async (name) => new Uint8Array(await fetchAsset(`fonts/${name}.ttf`)),
  };
}
