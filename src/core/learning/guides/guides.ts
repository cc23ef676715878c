import type { Species } from '../../exercise/model';
import { BASICS_GUIDE } from './basicsGuide';
import { FIFTH_SPECIES_GUIDE } from './fifthSpeciesGuide';
import { FIRST_SPECIES_GUIDE } from './firstSpeciesGuide';
import { FOURTH_SPECIES_GUIDE } from './fourthSpeciesGuide';
import type { Guide } from './guide';
import { SECOND_SPECIES_GUIDE } from './secondSpeciesGuide';
import { THIRD_SPECIES_GUIDE } from './thirdSpeciesGuide';

export type GuideId = 'basics' | Species;

export const GUIDES: Readonly<Record<GuideId, Guide>> = {
  basics: BASICS_GUIDE,
  1: FIRST_SPECIES_GUIDE,
  2: SECOND_SPECIES_GUIDE,
  3: THIRD_SPECIES_GUIDE,
  4: FOURTH_SPECIES_GUIDE,
  5: FIFTH_SPECIES_GUIDE,
};
