import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE, type ColorName } from '../../config/theme';
import { commonStyles } from './commonStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[commonStyles.center, styles.button]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
