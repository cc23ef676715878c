import { TurboModuleRegistry } from 'react-native';
import type { AudioContext } from 'react-native-audio-api';

import type { AudioOutput } from '../services';
import { SAMPLE_ASSETS } from './sampleAssets';

export function createDeviceAudioOutput(): AudioOutput {
  let context: AudioContext | undefined;
  let interruptionListener: (() => void) | undefined;

  return {
    async acquireContext() {
      // Without its native module the library throws on import, which Metro treats as fatal.
      if (!TurboModuleRegistry.get('AudioAPIModule')) {
        throw new Error('native module "AudioAPIModule" is not linked');
      }
      const audio = await import('react-native-audio-api');
      if (!context) {
        context = new audio.AudioContext();
        audio.AudioManager.addSystemEventListener('interruption', ({ type }) => {
          if (type === 'began') interruptionListener?.();
        });
      }
      // On Android this also requests audio focus, which an interruption takes away.
      audio.AudioManager.observeAudioInterruptions(true);
      return context;
    },

    async loadSample(name) {
      const asset = SAMPLE_ASSETS[name];
      if (asset === undefined) throw new RangeError(`name "${name}" is not a bundled sample`);
      if (!context) throw new Error('loadSample was called before acquireContext');
      return context.decodeAudioData(asset);
    },

    setInterruptionListener(listener) {
      interruptionListener = listener;
    },
  };
}
