import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../config/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { TONES, type ColorTone } from './Badge';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';

interface BannerProps extends PropsWithChildren {
  message: string;
  icon: LucideIcon;
  tone?: ColorTone;
}

/** A notice that stays while its cause does. `children` are its actions. */
export function Banner({ message, icon, tone = 'accent', children }: BannerProps) {
  const colors = useColors();
  return (
    <View
      aria-live="polite"
      style={[commonStyles.row, styles.banner, { backgroundColor: colors[TONES[tone].background] }]}
    >
      <Icon icon={icon} size="medium" color={TONES[tone].foreground} />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.control, paddingLeft: SPACING.medium },
  message: { flex: 1, paddingVertical: SPACING.medium },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '45%' },
});
