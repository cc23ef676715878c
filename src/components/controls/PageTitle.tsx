import { View } from 'react-native';

import { AppText } from './AppText';
import { commonStyles } from './commonStyles';

export function PageTitle({
  eyebrow,
  title,
  subtitle,
}: {
  eyebrow?: string;
  title: string;
  subtitle?: string;
}) {
  return (
    <View style={commonStyles.tightStack}>
      {eyebrow !== undefined && (
        <AppText variant="overline" color="accent">
          {eyebrow}
        </AppText>
      )}
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}
