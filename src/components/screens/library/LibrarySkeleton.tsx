import { View } from 'react-native';

import { THUMBNAIL_SIZE } from '../../../config/layout';
import { RADII, SPACING } from '../../../config/theme';
import { createRange } from '../../../core/collections';
import { Card } from '../../controls/Card';
import { commonStyles } from '../../controls/commonStyles';
import { createStylesHook } from '../../hooks/useTheme';

const ROW_COUNT = 4;

export function LibrarySkeleton() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading your exercises"
      style={commonStyles.stack}
    >
      {createRange(1, ROW_COUNT).map((row) => (
        <Card key={row} style={commonStyles.row}>
          <View style={[styles.block, THUMBNAIL_SIZE]} />
          <View style={[commonStyles.fill, commonStyles.stack]}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { borderRadius: RADII.inner, backgroundColor: colors.surfaceVariant },
  title: { width: '60%', height: SPACING.gutter },
  subtitle: { width: '85%', height: SPACING.medium },
}));
