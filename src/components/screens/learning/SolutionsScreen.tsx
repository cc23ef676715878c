import { useState } from 'react';

import { CANTUS_CHART_SIZE } from '../../../config/layout';
import { getCantus } from '../../../core/exercise/cantus';
import { listFuxSolutions } from '../../../core/exercise/fuxSolutions';
import type { Species } from '../../../core/exercise/model';
import { formatMode } from '../../../core/music/mode';
import { ListCard } from '../../controls/Card';
import { ChoiceControl } from '../../controls/ChoiceControl';
import { ListRow } from '../../controls/ListRow';
import { PageTitle } from '../../controls/PageTitle';
import { ScrollScreen } from '../../controls/Screen';
import { SPECIES_OPTIONS } from '../../exercise/choiceOptions';
import type { ScreenProps } from '../../navigation/routes';
import { ContourChart } from '../../score/ContourChart';

export function SolutionsScreen({ navigation }: ScreenProps<'Solutions'>) {
  const [species, setSpecies] = useState<Species>(1);
  const solutions = listFuxSolutions().filter((solution) => solution.species === species);
  return (
    <ScrollScreen>
      <PageTitle
        title="Fux’s solutions"
        subtitle="The worked examples of Gradus ad Parnassum, to hear, study and copy."
      />
      <ChoiceControl
        title="Species"
        options={SPECIES_OPTIONS}
        value={species}
        onChange={setSpecies}
      />
      <ListCard>
        {solutions.map((solution) => {
          const { figure, page, position, notes } = solution;
          const cantus = getCantus(solution);
          return (
            <ListRow
              key={figure}
              title={`${formatMode(cantus.mode)}, ${position}`}
              subtitle={`Figure ${figure} · p. ${page}`}
              leading={<ContourChart cantus={cantus} notes={notes} {...CANTUS_CHART_SIZE} />}
              onPress={() => navigation.navigate('Solution', { figure })}
            />
          );
        })}
      </ListCard>
    </ScrollScreen>
  );
}
