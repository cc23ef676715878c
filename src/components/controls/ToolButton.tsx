import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { LARGE_CONTROL_HEIGHT, TOUCH_TARGET_SIZE } from '../../config/theme';
import { AppText } from './AppText';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** An icon over a short caption, for a toolbar. */
export function ToolButton({ icon, label, accessibilityLabel = label, onPress }: ToolButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[commonStyles.center, styles.button]}
    >
      <Icon icon={icon} />
      <AppText variant="tag" numberOfLines={1} adjustsFontSizeToFit isConstrained>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minWidth: TOUCH_TARGET_SIZE, height: LARGE_CONTROL_HEIGHT },
});
