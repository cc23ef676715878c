import type { RuleId } from '../catalogue';
import { CADENCE_WORDINGS } from './cadenceWordings';
import { DISSONANCE_WORDINGS } from './dissonanceWordings';
import { MELODY_WORDINGS } from './melodyWordings';
import { MOTION_WORDINGS } from './motionWordings';
import { RHYTHM_WORDINGS } from './rhythmWordings';
import { SPACING_WORDINGS } from './spacingWordings';
import { SUSPENSION_WORDINGS } from './suspensionWordings';
import type { Wording } from './wording';

export const WORDINGS: Readonly<Record<RuleId, Wording>> = {
  ...CADENCE_WORDINGS,
  ...DISSONANCE_WORDINGS,
  ...MELODY_WORDINGS,
  ...MOTION_WORDINGS,
  ...RHYTHM_WORDINGS,
  ...SPACING_WORDINGS,
  ...SUSPENSION_WORDINGS,
};
