import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../../../config/theme';
import { AppText } from '../../../controls/AppText';
import { commonStyles } from '../../../controls/commonStyles';
import { Icon } from '../../../controls/Icon';

interface CardHeadingProps extends PropsWithChildren {
  icon: LucideIcon;
  color: ColorName;
  title: string;
}

export function CardHeading({ icon, color, title, children }: CardHeadingProps) {
  return (
    <View style={commonStyles.row}>
      <Icon icon={icon} size="medium" color={color} />
      <AppText variant="heading" style={commonStyles.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
