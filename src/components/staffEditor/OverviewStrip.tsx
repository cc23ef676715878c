import { useDeferredValue, useMemo } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { OVERVIEW_STRIP_HEIGHT } from '../../config/layout';
import { RADII, SPACING } from '../../config/theme';
import { getCantus } from '../../core/exercise/cantus';
import type { Counterpoint } from '../../core/exercise/model';
import type { Finding } from '../../core/rules/finding';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { createStylesHook } from '../hooks/useTheme';
import { ContourChart } from '../score/ContourChart';

interface OverviewStripProps {
  counterpoint: Counterpoint;
  findings: readonly Finding[];
  /** The score's scroll offset, its visible width and its whole width, in points. */
  scrollX: Animated.Value;
  viewportWidth: number;
  contentWidth: number;
  /** `fraction` runs from 0 at the start of the score to 1 at its end. */
  onJump: (fraction: number) => void;
}

/** Both contours, the findings and the visible part of the score. A tap jumps there. */
export function OverviewStrip({
  counterpoint,
  findings,
  scrollX,
  viewportWidth,
  contentWidth,
  onJump,
}: OverviewStripProps) {
  const styles = useStyles();
  const [{ width }, handleLayout] = useMeasuredSize();
  const notes = useDeferredValue(counterpoint.notes);
  const scale = width / contentWidth;
  const translateX = useMemo(() => Animated.multiply(scrollX, scale), [scrollX, scale]);
  const handleTouch = ({ nativeEvent }: GestureResponderEvent) =>
    onJump(nativeEvent.locationX / width);
  return (
    // A screen reader moves through the slots instead, which scrolls the score by itself.
    <View
      aria-hidden
      testID="overview-strip"
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.strip}
    >
      <Animated.View
        style={[
          styles.viewport,
          { width: Math.min(width, viewportWidth * scale), transform: [{ translateX }] },
        ]}
      />
      <ContourChart
        cantus={getCantus(counterpoint)}
        notes={notes}
        findings={findings}
        width={width}
        height={OVERVIEW_STRIP_HEIGHT}
      />
      {/* `locationX` is relative to the touched view, so one view covers the strip. */}
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    height: OVERVIEW_STRIP_HEIGHT,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.tiny,
  },
  viewport: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADII.inner,
    backgroundColor: colors.accentContainer,
  },
}));
