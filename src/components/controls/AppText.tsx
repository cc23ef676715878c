import { StyleSheet, Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES, type ColorName } from '../../config/theme';
import { useColors } from '../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  /** Limits the system text size, for text in a bar or cell of fixed size. */
  isConstrained?: boolean;
}

const variantStyles = StyleSheet.create(TEXT_STYLES);

export function AppText({
  variant = 'body',
  color = 'text',
  isConstrained,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const variantScale = variant === 'display' ? MAX_FONT_SCALES.display : undefined;
  return (
    <Text
      maxFontSizeMultiplier={isConstrained ? MAX_FONT_SCALES.bar : variantScale}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
