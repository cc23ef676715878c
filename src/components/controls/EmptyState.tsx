import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { MAX_DIALOG_WIDTH } from '../../config/layout';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../hooks/useTheme';
import { AppMark } from './AppMark';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  /** Defaults to the app's mark. */
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** Fills a screen that has nothing else to show. `children` are its actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[commonStyles.center, styles.container]}>
      {icon ? (
        <View style={styles.iconDisc}>
          <Icon icon={icon} size="huge" color="accent" />
        </View>
      ) : (
        <AppMark />
      )}
      <AppText role="heading" variant="title" style={[commonStyles.centerText, styles.title]}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={commonStyles.centerText}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    alignSelf: 'center',
    gap: SPACING.small,
    padding: SPACING.gutter,
  },
  iconDisc: {
    padding: SPACING.large,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
  title: { marginTop: SPACING.gutter },
  actions: { alignSelf: 'stretch', gap: SPACING.small, marginTop: SPACING.gutter },
}));
