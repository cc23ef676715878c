import type { Species } from '../../exercise/model';
import type { CounterpointNotation } from '../../exercise/notation';
import { formatSpecies, SPECIES_DEFINITIONS } from '../../exercise/species';
import { listSpeciesRules, type Rule } from '../../rules/catalogue';
import type { RuleTopic } from '../../rules/rule';

export interface GuideIdea {
  readonly text: string;
  readonly example: CounterpointNotation;
  readonly caption: string;
}

export interface GuideSection {
  readonly heading: string;
  readonly ideas: readonly GuideIdea[];
  readonly rules: readonly Rule[];
}

export interface Guide {
  readonly eyebrow: string;
  readonly title: string;
  readonly introduction: string;
  readonly sections: readonly GuideSection[];
  /** The species of the exercise that the guide leads to. */
  readonly species: Species;
}

interface SpeciesGuideContent {
  readonly introduction: string;
  readonly requirements: readonly GuideIdea[];
  readonly dissonances: readonly GuideIdea[];
  readonly cadences: readonly GuideIdea[];
}

/** Lays `content` out in three sections, each followed by its rules from the catalogue. */
export function createSpeciesGuide(species: Species, content: SpeciesGuideContent): Guide {
  const listRules = (...topics: RuleTopic[]) =>
    listSpeciesRules(species).filter(({ topic }) => topics.includes(topic));
  return {
    species,
    eyebrow: formatSpecies(species),
    title: SPECIES_DEFINITIONS[species].summary,
    introduction: content.introduction,
    sections: [
      {
        heading: 'Requirements',
        ideas: content.requirements,
        rules: listRules('rhythm', 'motion', 'spacing', 'melody'),
      },
      {
        heading: 'Allowed dissonances',
        ideas: content.dissonances,
        rules: listRules('dissonance', 'suspension'),
      },
      { heading: 'Cadence formula', ideas: content.cadences, rules: listRules('cadence') },
    ],
  };
}
