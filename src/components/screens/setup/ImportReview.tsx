import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import InfoIcon from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { getItem, sortBy } from '../../../core/collections';
import {
  listModeOptions,
  listReadings,
  type ImportChoices,
} from '../../../core/formats/import/importChoices';
import { createImport, type ImportResult } from '../../../core/formats/import/importMusicXml';
import { getImportErrorMessage } from '../../../core/formats/import/pickImport';
import type { SourceScore } from '../../../core/formats/import/readSourceScore';
import { assessExercise } from '../../../core/learning/assessment';
import { formatMode } from '../../../core/music/mode';
import { formatFindingCounts } from '../../../core/rules/finding';
import { selectShowLater } from '../../../core/state/librarySelectors';
import { AppText } from '../../controls/AppText';
import { Banner } from '../../controls/Banner';
import { Button } from '../../controls/Button';
import { ChoiceControl } from '../../controls/ChoiceControl';
import { commonStyles } from '../../controls/commonStyles';
import { ScrollScreen } from '../../controls/Screen';
import { POSITION_OPTIONS, SPECIES_OPTIONS } from '../../exercise/choiceOptions';
import { useAppSelector } from '../../hooks/useRuntime';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';
import { ScoreCard } from '../../score/ScoreCard';

const VOICE_LABELS = ['Upper voice', 'Lower voice'];

/** A corrected mode can fail, for instance by needing a double sharp. */
function tryImport(
  score: SourceScore,
  choices: ImportChoices,
): Partial<ImportResult> & { error?: string } {
  try {
    return createImport(score, choices);
  } catch (error) {
    return { error: getImportErrorMessage(error) };
  }
}

/** Shows how a file was understood, for correction before the exercise is created. */
export function ImportReview({ score }: { score: SourceScore }) {
  const { startExercise } = useExerciseNavigation();
  const showLater = useAppSelector(selectShowLater);
  const readings = useMemo(() => listReadings(score), [score]);
  const [choices, setChoices] = useState(getItem(readings, 0));
  const { exercise, warnings, error } = useMemo(() => tryImport(score, choices), [score, choices]);
  const assessment = exercise && assessExercise(exercise, showLater);
  const voiceOptions = sortBy(readings, ({ cantusIndex }) => cantusIndex).map((value) => ({
    value,
    label: getItem(VOICE_LABELS, value.cantusIndex),
  }));
  const modeOptions = listModeOptions(score, choices.cantusIndex).map((value) => ({
    value,
    label: formatMode(value),
  }));

  return (
    <ScrollScreen
      title="Import"
      footer={
        <Button
          label="Create exercise"
          variant="primary"
          isLarge
          isDisabled={!exercise}
          onPress={() => exercise && startExercise(exercise)}
        />
      }
    >
      <View style={commonStyles.tightStack}>
        <AppText variant="heading">{score.title}</AppText>
        <AppText color="textSecondary">
          {score.voices.length === 1
            ? 'The file has one voice, which becomes a cantus to write against.'
            : 'This is how the file was read. Correct anything that is wrong.'}
        </AppText>
      </View>
      {error !== undefined && <Banner icon={CircleAlertIcon} tone="fault" message={error} />}
      {warnings?.map((warning) => (
        <Banner key={warning} icon={InfoIcon} message={warning} />
      ))}
      {score.voices.length > 1 && (
        <ChoiceControl
          title="Cantus firmus"
          options={voiceOptions}
          value={readings.find(({ cantusIndex }) => cantusIndex === choices.cantusIndex) ?? choices}
          onChange={setChoices}
        />
      )}
      <ChoiceControl
        title="Counterpoint"
        options={POSITION_OPTIONS}
        value={choices.position}
        onChange={(position) => setChoices({ ...choices, position })}
      />
      <ChoiceControl
        title="Species"
        options={SPECIES_OPTIONS}
        value={choices.species}
        onChange={(species) => setChoices({ ...choices, species })}
      />
      <ChoiceControl
        title="Mode"
        variant="chips"
        options={modeOptions}
        value={choices.mode}
        onChange={(mode) => setChoices({ ...choices, mode })}
      />
      {exercise && assessment && (
        <ScoreCard
          counterpoint={exercise}
          findings={assessment.findings}
          caption={
            assessment.isEmpty
              ? `${assessment.barCount} bars`
              : formatFindingCounts(assessment.findings)
          }
        />
      )}
    </ScrollScreen>
  );
}
