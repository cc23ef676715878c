import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={commonStyles.stack}>
      <View style={commonStyles.row}>
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: SPACING.tiny },
  // The action keeps its full touch target without making the heading taller.
  action: { marginVertical: -SPACING.medium, marginRight: -SPACING.small },
});
