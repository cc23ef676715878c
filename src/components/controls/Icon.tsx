import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, type ColorName } from '../../config/theme';
import { useColors } from '../hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Drawing,
  size = 'large',
  color = 'text',
  isFilled,
}: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing
        size={ICON_SIZES[size]}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={size === 'large' ? 1.8 : 2}
      />
    </View>
  );
});
