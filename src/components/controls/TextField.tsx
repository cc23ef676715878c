import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { BORDER_WIDTH, RADII, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../config/theme';
import { createStylesHook, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: LucideIcon;
  error?: string;
  trailing?: ReactNode;
}

export function TextField({ label, icon, error, trailing, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={commonStyles.tightStack}>
      <View
        style={[
          commonStyles.row,
          styles.field,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size="medium" color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="fault">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    paddingLeft: SPACING.medium,
    borderRadius: RADII.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.fault },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: SPACING.medium,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
