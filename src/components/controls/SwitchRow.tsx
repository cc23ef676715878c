import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { LIGHT_COLORS, SPACING } from '../../config/theme';
import { useColors } from '../hooks/useTheme';
import { commonStyles } from './commonStyles';
import { RowContent } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles; a screen reader reaches the switch itself. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={commonStyles.fill}
      >
        <RowContent title={title} subtitle={subtitle} />
      </Pressable>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        thumbColor={LIGHT_COLORS.onAccent}
        trackColor={{ false: colors.staffLine, true: colors.accent }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.gutter,
    paddingVertical: SPACING.tiny,
  },
});
