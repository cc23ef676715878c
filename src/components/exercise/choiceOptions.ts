import { ALL_SPECIES, type Position, type Species } from '../../core/exercise/model';
import { SPECIES_DEFINITIONS } from '../../core/exercise/species';
import type { ChoiceOption } from '../controls/ChoiceControl';

export const POSITION_OPTIONS: readonly ChoiceOption<Position>[] = [
  { value: 'above', label: 'Above the cantus' },
  { value: 'below', label: 'Below, as the bass' },
];

export const SPECIES_OPTIONS: readonly ChoiceOption<Species>[] = ALL_SPECIES.map((value) => ({
  value,
  label: SPECIES_DEFINITIONS[value].shortOrdinal,
}));
