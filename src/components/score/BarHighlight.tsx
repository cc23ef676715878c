import { View } from 'react-native';

import { OPACITIES, RADII } from '../../config/theme';
import { commonStyles } from '../controls/commonStyles';
import { usePlaybackState } from '../hooks/useRuntime';
import { createStylesHook } from '../hooks/useTheme';
import type { SystemProps } from './SystemView';

interface BarHighlightProps extends SystemProps {
  /** Follows this excerpt. Without it, the highlight follows the transport. */
  excerptId?: string;
}

/** Subscribes to the audio engine by itself, so playback never re-renders the score. */
export function BarHighlight({ system, staffSpace, excerptId }: BarHighlightProps) {
  const styles = useStyles();
  const soundingBar = usePlaybackState((state) => {
    if (excerptId === undefined) return state.excerptBar ?? state.bar;
    return state.excerptId === excerptId ? state.excerptBar : undefined;
  });
  const bar = system.bars.find((candidate) => candidate.bar === soundingBar);
  return (
    bar && (
      <View
        testID={`highlight-bar-${bar.bar}`}
        style={[
          commonStyles.overlay,
          styles.highlight,
          { left: bar.x * staffSpace, width: bar.width * staffSpace },
        ]}
      />
    )
  );
}

const useStyles = createStylesHook((colors) => ({
  highlight: {
    top: 0,
    bottom: 0,
    borderRadius: RADII.inner,
    backgroundColor: colors.accent,
    opacity: OPACITIES.highlight,
  },
}));
