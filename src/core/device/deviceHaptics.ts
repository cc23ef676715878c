import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services';

/** On Android these types work without the VIBRATE permission. */
const FEEDBACK_TYPES = { step: 'clockTick', write: 'virtualKey', delete: 'longPress' } as const;

export const deviceHaptics: Haptics = {
  triggerFeedback: (event) => trigger(FEEDBACK_TYPES[event]),
};
