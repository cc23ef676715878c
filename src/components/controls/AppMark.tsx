import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { APP_MARK } from '../../config/app';
import { LIGHT_COLORS } from '../../config/theme';

/** The mark keeps its light colours in dark mode, like the app's icon. */
export function AppMark({ size = APP_MARK.size }: { size?: number }) {
  const { accent, onAccent } = LIGHT_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${APP_MARK.size} ${APP_MARK.size}`}>
        <Rect
          width={APP_MARK.size}
          height={APP_MARK.size}
          rx={APP_MARK.cornerRadius}
          fill={accent}
        />
        <Path
          d={APP_MARK.staffPath}
          stroke={onAccent}
          strokeWidth={APP_MARK.staffStrokeWidth}
          opacity={APP_MARK.staffOpacity}
        />
        <Path
          d={APP_MARK.openNotesPath}
          fill={accent}
          stroke={onAccent}
          strokeWidth={APP_MARK.noteStrokeWidth}
        />
        <Path
          d={APP_MARK.filledNotePath}
          fill={onAccent}
          stroke={onAccent}
          strokeWidth={APP_MARK.noteStrokeWidth}
        />
      </Svg>
    </View>
  );
}
