import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { getItem } from '../../core/collections';
import { formatBarList } from '../../core/music/duration';
import { SOURCE_LABELS, type Finding } from '../../core/rules/finding';
import { WORDINGS } from '../../core/rules/wording/wordings';
import { capitalizeText } from '../../core/text';
import { AppText } from '../controls/AppText';
import { Badge } from '../controls/Badge';
import { Card } from '../controls/Card';
import { commonStyles } from '../controls/commonStyles';
import { Touchable } from '../controls/Touchable';
import { SeverityIcon } from './SeverityIcon';

interface FindingRowProps {
  /** One fault, or the cautions of one rule. */
  group: readonly Finding[];
  onPress: () => void;
}

export function FindingRow({ group, onPress }: FindingRowProps) {
  const first = getItem(group, 0);
  const title = group.every((finding) => finding.title === first.title)
    ? first.title
    : WORDINGS[first.ruleId].title;
  const bars = formatBarList(group.map(({ bar }) => bar));
  const source = SOURCE_LABELS[first.source];
  return (
    <Touchable
      aria-label={`${capitalizeText(first.severity)}: ${title}, ${bars}, ${source}`}
      onPress={onPress}
    >
      <Card style={[commonStyles.row, styles.card]}>
        <SeverityIcon severity={first.severity} />
        <View style={styles.text}>
          <AppText variant="detailStrong" style={commonStyles.shrink}>
            {title} ·
          </AppText>
          <AppText variant="caption" color="textSecondary" style={commonStyles.shrink}>
            {bars}
          </AppText>
        </View>
        <Badge label={source} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.tiny },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tiny,
  },
});
