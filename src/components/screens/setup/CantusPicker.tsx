import { View } from 'react-native';

import { CANTUS_CHART_SIZE, CONTOUR_CHART } from '../../../config/layout';
import { SPACING } from '../../../config/theme';
import { formatCantus } from '../../../core/exercise/cantus';
import type { Cantus } from '../../../core/exercise/model';
import { formatMode, MODE_DEFINITIONS } from '../../../core/music/mode';
import { AppText } from '../../controls/AppText';
import { Card } from '../../controls/Card';
import { Touchable } from '../../controls/Touchable';
import { createStylesHook } from '../../hooks/useTheme';
import { ContourChart } from '../../score/ContourChart';

interface CantusPickerProps {
  label: string;
  options: readonly Cantus[];
  value: Cantus;
  onChange: (cantus: Cantus) => void;
}

export function CantusPicker({ label, options, value, onChange }: CantusPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((cantus) => {
        const isSelected = formatCantus(cantus) === formatCantus(value);
        const detail = `${MODE_DEFINITIONS[cantus.mode].finalLetter} · ${cantus.notes.length} bars`;
        return (
          <Touchable
            key={formatCantus(cantus)}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatMode(cantus.mode)}, ${detail}`}
            onPress={() => onChange(cantus)}
            style={styles.cell}
          >
            <Card
              borderColor={isSelected ? 'accent' : 'border'}
              style={[styles.card, isSelected && styles.selectedCard]}
            >
              <View style={styles.chart}>
                <ContourChart
                  cantus={cantus}
                  cantusColor={isSelected ? 'accent' : 'staffLine'}
                  {...CANTUS_CHART_SIZE}
                />
              </View>
              <AppText
                variant="detailStrong"
                color={isSelected ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                isConstrained
              >
                {formatMode(cantus.mode)}
              </AppText>
              <AppText variant="caption" color="textSecondary" isConstrained>
                {detail}
              </AppText>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { width: '33.33%', padding: SPACING.tiny },
  card: {
    gap: 0,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.small,
    paddingRight: SPACING.tiny,
  },
  selectedCard: { backgroundColor: colors.accentContainer },
  chart: { marginLeft: -CONTOUR_CHART.padding },
}));
