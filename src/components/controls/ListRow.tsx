import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LARGE_CONTROL_HEIGHT, SPACING, type ColorName } from '../../config/theme';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
}

export function RowContent({ title, subtitle, leading, trailing, color }: RowContentProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
}

/** Ends in a chevron unless `trailing` is given. */
export function ListRow({ onPress, isDisabled, ...content }: ListRowProps) {
  return (
    <Touchable onPress={onPress} disabled={isDisabled}>
      <RowContent
        trailing={<Icon icon={ChevronRightIcon} size="medium" color="textSecondary" />}
        {...content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LARGE_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
});
