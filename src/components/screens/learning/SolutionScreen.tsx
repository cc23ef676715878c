import CopyPlusIcon from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';

import { formatSetup } from '../../../core/exercise/exercise';
import { getFuxSolution } from '../../../core/exercise/fuxSolutions';
import { assessExercise } from '../../../core/learning/assessment';
import { selectShowLater } from '../../../core/state/librarySelectors';
import { Card } from '../../controls/Card';
import { PageTitle } from '../../controls/PageTitle';
import { ScrollScreen } from '../../controls/Screen';
import { ToolButton } from '../../controls/ToolButton';
import { useAppSelector } from '../../hooks/useRuntime';
import { useTransport } from '../../hooks/useTransport';
import type { ScreenProps } from '../../navigation/routes';
import { useExerciseNavigation } from '../../navigation/useExerciseNavigation';
import { PlaybackSheet } from '../../playback/PlaybackSheet';
import { SoundFailureBanner } from '../../playback/SoundFailureBanner';
import { TransportBar } from '../../playback/TransportBar';
import { ReadingScore } from '../../score/ReadingScore';
import { FuxCautions } from './FuxCautions';

export function SolutionScreen({ route }: ScreenProps<'Solution'>) {
  const solution = getFuxSolution(route.params.figure);
  const { startExercise } = useExerciseNavigation();
  const { findings } = assessExercise(solution, useAppSelector(selectShowLater));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useTransport(solution);

  const footer = (
    <>
      <SoundFailureBanner />
      <TransportBar onOpenOptions={() => setIsSheetOpen(true)}>
        <ToolButton
          icon={CopyPlusIcon}
          label="Copy to library"
          onPress={() => startExercise(solution)}
        />
      </TransportBar>
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <PageTitle
        eyebrow={`Gradus ad Parnassum, p. ${solution.page}`}
        title={solution.title}
        subtitle={formatSetup(solution)}
      />
      <Card>
        <ReadingScore counterpoint={solution} findings={findings} />
      </Card>
      <FuxCautions findings={findings} />
      <PlaybackSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </ScrollScreen>
  );
}
