import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';

import { LARGE_CONTROL_HEIGHT, RADII } from '../../config/theme';
import { commonStyles } from '../controls/commonStyles';
import { Icon } from '../controls/Icon';
import { Spinner } from '../controls/Spinner';
import { Touchable } from '../controls/Touchable';
import { usePlaybackState, useRuntime } from '../hooks/useRuntime';
import { createStylesHook } from '../hooks/useTheme';

const LABELS = { stopped: 'Play', loading: 'Pause', playing: 'Pause', paused: 'Resume' };

export function PlayButton() {
  const styles = useStyles();
  const { audioEngine } = useRuntime();
  const status = usePlaybackState((state) => state.status);
  return (
    <Touchable
      aria-label={LABELS[status]}
      onPress={() => audioEngine.togglePlayback()}
      style={[commonStyles.center, styles.button]}
    >
      {status === 'loading' ? (
        <Spinner label="Loading sounds" color="onAccent" />
      ) : (
        <Icon icon={status === 'playing' ? PauseIcon : PlayIcon} color="onAccent" isFilled />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: LARGE_CONTROL_HEIGHT,
    height: LARGE_CONTROL_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
