import { StyleSheet, View } from 'react-native';

import { MAX_SHEET_WIDTH, STAFF_SPACES } from '../../config/layout';
import { layoutScore, type BarRange } from '../../core/engraving/layoutScore';
import { createScore } from '../../core/engraving/score';
import { getCantus } from '../../core/exercise/cantus';
import type { Counterpoint } from '../../core/exercise/model';
import { getSoundingNotes } from '../../core/exercise/note';
import { formatPitch } from '../../core/music/pitch';
import { collectMarks, type Finding } from '../../core/rules/finding';
import { selectShowFigures } from '../../core/state/librarySelectors';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useAppSelector } from '../hooks/useRuntime';
import { BarHighlight } from './BarHighlight';
import { ClefArea, SystemView } from './SystemView';

interface ReadingScoreProps {
  counterpoint: Counterpoint;
  findings?: readonly Finding[];
  barRange?: BarRange;
  excerptId?: string;
}

function describeMusic(counterpoint: Counterpoint, barRange: BarRange | undefined): string {
  const cantusNotes = getCantus(counterpoint).notes.slice(
    (barRange?.firstBar ?? 1) - 1,
    barRange?.lastBar,
  );
  const lineText = getSoundingNotes(counterpoint.notes).map(formatPitch).join(' ') || 'empty';
  return `Score. Cantus: ${cantusNotes.map(formatPitch).join(' ')}. Line ${counterpoint.position}: ${lineText}.`;
}

/** A score that cannot be edited, wrapped to the width of its parent. */
export function ReadingScore({
  counterpoint,
  findings = [],
  barRange,
  excerptId,
}: ReadingScoreProps) {
  const [{ width }, handleLayout] = useMeasuredSize();
  // The text around an example refers to its figures, so only whole pieces follow the setting.
  const showFigures = useAppSelector(selectShowFigures) || barRange !== undefined;
  const narrowStaffSpace = barRange ? STAFF_SPACES.example : STAFF_SPACES.solution;
  const staffSpace = width > MAX_SHEET_WIDTH ? STAFF_SPACES.wideReading : narrowStaffSpace;
  const layout =
    width > 0 &&
    layoutScore(createScore(counterpoint), {
      systemWidth: width / staffSpace,
      marks: collectMarks(findings),
      barRange,
      showFigures,
    });

  return (
    <View
      accessible
      role="img"
      aria-label={describeMusic(counterpoint, barRange)}
      onLayout={handleLayout}
    >
      {layout &&
        layout.systems.map((system, index) => {
          const systemProps = { layout, system, staffSpace };
          return (
            <View key={index} style={styles.system}>
              <ClefArea layout={layout} staffSpace={staffSpace} />
              <SystemView
                {...systemProps}
                underlay={<BarHighlight {...systemProps} excerptId={excerptId} />}
              />
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({ system: { flexDirection: 'row' } });
