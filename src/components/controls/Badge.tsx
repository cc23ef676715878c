import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../config/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  accent: { background: 'accentContainer', foreground: 'accent' },
  fault: { background: 'faultContainer', foreground: 'fault' },
  caution: { background: 'cautionContainer', foreground: 'cautionText' },
  success: { background: 'successContainer', foreground: 'success' },
} as const;

export type ColorTone = keyof typeof TONES;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: ColorTone;
  icon?: LucideIcon;
}) {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size="small" color={foreground} />}
      <AppText variant="tag" color={foreground} isConstrained>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.pill,
  },
});
