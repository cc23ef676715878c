import { ALL_SPECIES } from '../../exercise/model';
import { isOrnamentedResolution } from '../figures';
import { getPreviousAttack, isReachedByFourthOrWider } from '../queries';
import { defineRule } from '../rule';

export const unrecoveredLeapRule = defineRule({
  id: 'unrecovered-leap',
  topic: 'melody',
  severity: 'caution',
  source: 'later',
  species: ALL_SPECIES,
  detect(note) {
    const leapTarget = getPreviousAttack(note);
    if (!leapTarget || !isReachedByFourthOrWider(leapTarget)) return undefined;
    // The leaps to and from an ornament belong to the suspension's resolution.
    if (isOrnamentedResolution(note) || isOrnamentedResolution(leapTarget)) return undefined;
    return note.move === -Math.sign(leapTarget.move) ? undefined : [leapTarget];
  },
});
