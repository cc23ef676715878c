import { memo } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import {
  DRAG_ACTIVATION_DISTANCE,
  MAX_TAP_DURATION_MS,
  SCROLL_ACTIVATION_DISTANCE,
} from '../../config/editor';
import type { Point } from '../../core/engraving/shapes';
import { commonStyles } from '../controls/commonStyles';

export interface GestureHandlers {
  onTouchStart: (point: Point) => void;
  onDrag: (point: Point) => void;
  /** A tap or a vertical drag has ended. A sideways drag, which scrolls, never calls this. */
  onRelease: (event: { canceled: boolean }) => void;
  /** Called for every touch, before or after `onRelease`. */
  onTouchEnd: () => void;
  onHover: (point: Point) => void;
  onHoverEnd: () => void;
}

/** Fills its parent. Every render reconfigures the native gestures, so the handlers must be stable. */
export const GestureSurface = memo(function GestureSurface({
  onTouchStart,
  onDrag,
  onRelease,
  onTouchEnd,
  onHover,
  onHoverEnd,
}: GestureHandlers) {
  // Without runOnJS, the callbacks would run as worklets on the UI thread.
  const pan = usePanGesture({
    runOnJS: true,
    testID: 'staff-pan',
    maxPointers: 1,
    activeOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetX: [-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE],
    onBegin: onTouchStart,
    onActivate: onDrag,
    onUpdate: onDrag,
    onDeactivate: onRelease,
    onFinalize: onTouchEnd,
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDeltaX: SCROLL_ACTIVATION_DISTANCE,
    onDeactivate: onRelease,
  });
  const hover = useHoverGesture({
    runOnJS: true,
    onBegin: onHover,
    onUpdate: onHover,
    onFinalize: onHoverEnd,
  });
  const gesture = useSimultaneousGestures(useCompetingGestures(pan, tap), hover);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={commonStyles.fill} />
    </GestureDetector>
  );
});
