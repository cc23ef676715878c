import { View } from 'react-native';

import { RADII, SEGMENT_INSET, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { getItem } from '../../core/collections';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { commonStyles } from './commonStyles';
import { RowContent } from './ListRow';
import { Section } from './Section';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  readonly value: Value;
  readonly label: string;
}

interface ChoiceControlProps<Value> {
  title: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `segments` share one track; `chips` stand apart and suit longer lists. */
  variant?: 'segments' | 'chips';
}

export function ChoiceControl<Value>({
  title,
  options,
  value,
  onChange,
  variant = 'segments',
}: ChoiceControlProps<Value>) {
  const styles = useStyles();
  const isSegmented = variant === 'segments';
  const selectedColor = isSegmented ? 'accent' : 'onAccent';
  if (options.length === 1) {
    return (
      <Section title={title}>
        <ListCard>
          <RowContent title={getItem(options, 0).label} />
        </ListCard>
      </Section>
    );
  }
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={isSegmented ? styles.track : styles.chips}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isSegmented
                  ? [styles.segment, isSelected && styles.selectedSegment]
                  : [styles.chip, isSelected && styles.selectedChip],
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? selectedColor : 'textSecondary'}
                style={commonStyles.centerText}
                isConstrained={isSegmented}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flex: 1, borderWidth: SEGMENT_INSET, borderColor: colors.surfaceVariant },
  selectedSegment: { backgroundColor: colors.surface },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.small, backgroundColor: colors.surfaceVariant },
  selectedChip: { backgroundColor: colors.accent },
}));
