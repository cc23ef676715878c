import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { LARGE_CONTROL_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceVariant', foreground: 'text' },
  destructive: { background: 'fault', foreground: 'onAccent' },
  link: { background: undefined, foreground: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isLarge?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'secondary',
  icon,
  isIconFilled,
  isLarge,
  isDisabled,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && (
        <Icon
          icon={icon}
          size={isIconFilled ? 'small' : 'medium'}
          color={foreground}
          isFilled={isIconFilled}
        />
      )}
      <AppText
        variant={isLarge ? 'bodyStrong' : 'detailStrong'}
        color={foreground}
        style={[commonStyles.shrink, commonStyles.centerText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.control,
  },
  large: { minHeight: LARGE_CONTROL_HEIGHT },
});
