import { useId } from 'react';
import { View } from 'react-native';

import { getItem } from '../../core/collections';
import type { Counterpoint } from '../../core/exercise/model';
import { createPassage } from '../../core/playback/passage';
import type { Finding } from '../../core/rules/finding';
import { AppText } from '../controls/AppText';
import { Card } from '../controls/Card';
import { commonStyles } from '../controls/commonStyles';
import { ExcerptButton } from '../playback/ExcerptButton';
import { SoundFailureBanner } from '../playback/SoundFailureBanner';
import { ReadingScore } from './ReadingScore';

interface ScoreCardProps {
  counterpoint: Counterpoint;
  caption: string;
  findings?: readonly Finding[];
  /** Shows and plays only the bars in which the line is written. */
  isExcerpt?: boolean;
}

export function ScoreCard({ counterpoint, caption, findings, isExcerpt }: ScoreCardProps) {
  const excerptId = useId();
  const { notes } = counterpoint;
  const barRange = isExcerpt
    ? { firstBar: getItem(notes, 0).bar, lastBar: getItem(notes, -1).bar }
    : undefined;
  return (
    <Card>
      <ReadingScore
        counterpoint={counterpoint}
        findings={findings}
        barRange={barRange}
        excerptId={excerptId}
      />
      <View style={commonStyles.row}>
        <AppText variant="caption" color="textSecondary" style={commonStyles.fill}>
          {caption}
        </AppText>
        <ExcerptButton
          excerptId={excerptId}
          label="Listen"
          subject={caption}
          createPassages={() => [
            createPassage(counterpoint, barRange?.firstBar, barRange?.lastBar),
          ]}
        />
      </View>
      <SoundFailureBanner />
    </Card>
  );
}
