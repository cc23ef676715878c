import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../config/theme';
import { useColors } from '../hooks/useTheme';

export function Spinner({ label, color = 'accent' }: { label: string; color?: ColorName }) {
  return <ActivityIndicator aria-label={label} color={useColors()[color]} />;
}
