import type { LucideIcon } from 'lucide-react-native';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import WandSparklesIcon from 'lucide-react-native/icons/wand-sparkles';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SEARCH_PROGRESS_DELAY_MS } from '../../../../config/editor';
import { SPACING } from '../../../../config/theme';
import { createHintPassage } from '../../../../core/playback/passage';
import { countFindings } from '../../../../core/rules/finding';
import { findAnotherEnding, showHint } from '../../../../core/state/assistanceThunks';
import { selectFindings } from '../../../../core/state/editorSelectors';
import { editorActions, type Assistance } from '../../../../core/state/editorSlice';
import { editLine } from '../../../../core/state/editThunks';
import { AppText } from '../../../controls/AppText';
import { Button } from '../../../controls/Button';
import { Card } from '../../../controls/Card';
import { commonStyles } from '../../../controls/commonStyles';
import { IconButton } from '../../../controls/IconButton';
import { Spinner } from '../../../controls/Spinner';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { useAppDispatch, useAppSelector } from '../../../hooks/useRuntime';
import { ExcerptButton } from '../../../playback/ExcerptButton';
import { useOpenExercise } from '../useOpenExercise';
import { CardHeading } from './CardHeading';

interface AssistanceFrameProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

function AssistanceFrame({ icon, title, message, children }: AssistanceFrameProps) {
  const dispatch = useAppDispatch();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  return (
    <Card testID="assistance-card" borderColor="accent">
      <CardHeading icon={icon} color="accent" title={title}>
        <View style={styles.dismiss}>
          <IconButton
            icon={XIcon}
            label="Dismiss"
            color="textSecondary"
            onPress={() => dispatch(editorActions.setAssistance(undefined))}
          />
        </View>
      </CardHeading>
      <AppText variant="detail">{message}</AppText>
      {children && <View style={commonStyles.wrappingRow}>{children}</View>}
    </Card>
  );
}

function SearchProgress() {
  const isSlow = useHasElapsed(SEARCH_PROGRESS_DELAY_MS);
  return (
    isSlow && (
      <AssistanceFrame
        icon={WandSparklesIcon}
        title="Looking for an ending"
        message="Trying ways from your notes to the cadence."
      >
        <View style={commonStyles.grow}>
          <Spinner label="Searching" />
        </View>
      </AssistanceFrame>
    )
  );
}

/** The outcome of Hint or Finish my line. */
export function AssistanceCard({ assistance }: { assistance: Assistance }) {
  const dispatch = useAppDispatch();
  const exercise = useOpenExercise();
  const hasFault = useAppSelector((state) => countFindings(selectFindings(state), 'fault') > 0);
  switch (assistance.kind) {
    case 'searching':
      return <SearchProgress />;
    case 'blocked':
      return (
        <AssistanceFrame
          icon={SignpostIcon}
          title={hasFault ? 'A fault is in the way' : 'No way on from here'}
          message="No valid completion from here; try changing the last note"
        />
      );
    case 'hint': {
      const { hint, rank, isOnlyOption } = assistance;
      return (
        <AssistanceFrame
          icon={LightbulbIcon}
          title={hint.title}
          message={isOnlyOption ? `${hint.reason} No other note works here.` : hint.reason}
        >
          <Button
            label="Write it"
            variant="primary"
            onPress={() => dispatch(editLine(hint.edit))}
            style={commonStyles.grow}
          />
          <ExcerptButton
            excerptId={`hint:${hint.title}`}
            label="Hear it"
            createPassages={() => [createHintPassage(exercise, hint)]}
            style={commonStyles.grow}
          />
          <Button
            label="Another"
            isDisabled={isOnlyOption}
            onPress={() => dispatch(showHint(rank + 1))}
            style={commonStyles.grow}
          />
        </AssistanceFrame>
      );
    }
    case 'completed':
      return (
        <AssistanceFrame
          icon={WandSparklesIcon}
          title="One way to finish"
          message={
            assistance.isOnlyOption
              ? 'No other ending as good as this one was found.'
              : 'The new notes are blue. Change any of them to make it your own.'
          }
        >
          <Button
            label="Keep it"
            variant="primary"
            onPress={() => dispatch(editorActions.setAssistance(undefined))}
            style={commonStyles.grow}
          />
          <Button
            label="Another ending"
            isDisabled={assistance.isOnlyOption}
            onPress={() => void dispatch(findAnotherEnding())}
            style={commonStyles.grow}
          />
        </AssistanceFrame>
      );
  }
}

const styles = StyleSheet.create({ dismiss: { margin: -SPACING.medium, marginLeft: 0 } });
