import { AudioContext, AudioManager } from 'react-native-audio-api';

import { nativeModules } from '../../../test/phone/nativeModules';
import { createDeviceAudioOutput } from './deviceAudioOutput';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(() => ({ decodeAudioData: jest.fn() })),
  AudioManager: { addSystemEventListener: jest.fn(), observeAudioInterruptions: jest.fn() },
}));

let output;

beforeEach(() => {
  jest.clearAllMocks();
  nativeModules.set('AudioAPIModule', {});
  output = createDeviceAudioOutput();
});

describe('createDeviceAudioOutput', () => {
  it('creates one context', async () => {
    await Promise.all([output.acquireContext(), output.acquireContext()]);

    expect(AudioContext).toHaveBeenCalledTimes(1);
  });

  it('observes interruptions before every sound', async () => {
    await output.acquireContext();
    await output.acquireContext();

    expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([[true], [true]]);
  });

  it.each([
    ['began', 1],
    ['ended', 0],
  ])('reports an interruption that %s %i times', async (type, expectedCount) => {
    const listener = jest.fn();
    output.setInterruptionListener(listener);
    await output.acquireContext();

    AudioManager.addSystemEventListener.mock.lastCall[1]({ type });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('decodes the bundled asset of a sample', async () => {
    const context = await output.acquireContext();

    await output.loadSample('horn_62');

    expect(context.decodeAudioData).toHaveBeenCalledWith({
      testUri: expect.stringContaining('horn_62.mp3'),
    });
  });

  it('passes on a decoding failure', async () => {
    const context = await output.acquireContext();
    context.decodeAudioData.mockRejectedValueOnce(new Error('Failed to decode'));

    await expect(output.loadSample('horn_62')).rejects.toThrow('Failed to decode');
  });

  it('rejects when the native module is missing', async () => {
    nativeModules.delete('AudioAPIModule');

    await expect(output.acquireContext()).rejects.toThrow('not linked');
  });
});
