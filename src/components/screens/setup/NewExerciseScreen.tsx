import { useState } from 'react';

import {
  CANTUS_FIRMI,
  createCantusReference,
  listCustomCantusFirmi,
} from '../../../core/exercise/cantus';
import type { Cantus, Position, Species } from '../../../core/exercise/model';
import { selectExercises } from '../../../core/state/librarySelectors';
import { Button } from '../../controls/Button';
import { ChoiceControl } from '../../controls/ChoiceControl';
import { ScrollScreen } from '../../controls/Screen';
import { Section } from '../../controls/Section';
import { POSITION_OPTIONS } from '../../exercise/choiceOptions';
import { useFocusedSelector } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';
import { CantusPicker } from './CantusPicker';
import { SpeciesPicker } from './SpeciesPicker';

export function NewExerciseScreen({ route, navigation }: ScreenProps<'NewExercise'>) {
  const { startExercise } = useExerciseNavigation();
  const [species, setSpecies] = useState<Species>(1);
  const [position, setPosition] = useState<Position>('above');
  const { cantus = CANTUS_FIRMI.dorian, writtenCantus } = route.params ?? {};
  const exercises = useFocusedSelector(selectExercises);
  const ownCantusFirmi = listCustomCantusFirmi(
    writtenCantus ? [createCantusReference(writtenCantus), ...exercises] : exercises,
  );
  const selectCantus = (selected: Cantus) => navigation.setParams({ cantus: selected });

  return (
    <ScrollScreen
      title="New exercise"
      footer={
        <Button
          label="Create"
          variant="primary"
          isLarge
          onPress={() => startExercise({ species, position, ...createCantusReference(cantus) })}
        />
      }
    >
      <Section title="Species">
        <SpeciesPicker value={species} onChange={setSpecies} />
      </Section>
      <Section
        title="Cantus firmus"
        action={
          <Button
            label="Write your own"
            variant="link"
            onPress={() => navigation.navigate('OwnCantus')}
          />
        }
      >
        <CantusPicker
          label="Fux’s cantus firmi"
          options={Object.values(CANTUS_FIRMI)}
          value={cantus}
          onChange={selectCantus}
        />
      </Section>
      {ownCantusFirmi.length > 0 && (
        <Section title="Your own">
          <CantusPicker
            label="Your own cantus firmi"
            options={ownCantusFirmi}
            value={cantus}
            onChange={selectCantus}
          />
        </Section>
      )}
      <ChoiceControl
        title="Your line"
        options={POSITION_OPTIONS}
        value={position}
        onChange={setPosition}
      />
    </ScrollScreen>
  );
}
