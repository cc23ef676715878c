import { nativeHaptics } from '../../../test/phone/nativeModules';
import { deviceHaptics } from './deviceHaptics';

describe('deviceHaptics', () => {
  it.each(['step', 'write', 'delete'])(
    'gives %s a type that needs no Android permission',
    (event) => {
      deviceHaptics.triggerFeedback(event);

      expect(['clockTick', 'keyboardTap', 'virtualKey', 'longPress']).toContain(
        nativeHaptics.trigger.mock.lastCall[0],
      );
    },
  );

  it('does not throw when the native module does', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    nativeHaptics.trigger.mockImplementationOnce(() => {
      throw new Error('no vibrator');
    });

    expect(() => deviceHaptics.triggerFeedback('write')).not.toThrow();
  });
});
