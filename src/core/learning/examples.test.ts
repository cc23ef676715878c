import { getFindingLabels, getRuleIds } from '../../../test/builders';
import { ALL_SPECIES } from '../exercise/model';
import { parseCounterpoint } from '../exercise/notation';
import { listSpeciesRules, RULES } from '../rules/catalogue';
import { checkExercise } from '../rules/checkExercise';
import { filterFindings } from '../rules/finding';
import { GUIDES } from './guides/guides';
import { getRuleExamples } from './lessons/ruleLessons';

describe.each(RULES)('the page of rule $id', ({ id }) => {
  const { wrong, right } = getRuleExamples(id);

  it('has a wrong example that raises the rule', () => {
    expect(getRuleIds(wrong)).toContain(id);
  });

  it('has a wrong example with no other fault', () => {
    expect(getFindingLabels(wrong, 'fault').filter((label) => !label.startsWith(id))).toEqual([]);
  });

  it('has a right example that does not raise the rule', () => {
    expect(getRuleIds(right)).not.toContain(id);
  });

  it('has a right example without a fault', () => {
    expect(getFindingLabels(right, 'fault')).toEqual([]);
  });
});

describe.each(Object.values(GUIDES))('the guide $title', ({ sections }) => {
  it.each(sections.flatMap(({ ideas }) => ideas))(
    'breaks no Method rule in the example "$caption"',
    ({ example }) => {
      expect(filterFindings(checkExercise(parseCounterpoint(example)), false)).toEqual([]);
    },
  );
});

describe.each(ALL_SPECIES)('the guide to species %i', (species) => {
  it('lists every rule of the species once', () => {
    const listedIds = GUIDES[species].sections.flatMap(({ rules }) => rules.map(({ id }) => id));

    expect(listedIds.sort()).toEqual(
      listSpeciesRules(species)
        .map(({ id }) => id)
        .sort(),
    );
  });
});
