import { memo } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { DRAG_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE } from '../../config/editor';
import type { Point } from '../../core/engraving/shapes';

export interface GestureHandlers {
  onTouchStart: (point: Point) => void;
  onDrag: (point: Point) => void;
  /** The finger has lifted after a tap or a vertical drag. A sideways drag never calls this. */
  onRelease: () => void;
  /** Called for every touch, before or after `onRelease`. */
  onTouchEnd: () => void;
  onHover: (point: Point) => void;
  onHoverEnd: () => void;
}

/** Every render reconfigures the native gestures, so the handlers must be stable. */
export const GestureSurface = memo(function GestureSurface({
  height,
  ...handlers
}: GestureHandlers & { height: number }) {
  // Without runOnJS, the callbacks would run as worklets on the UI thread.
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetX: [-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE],
    onBegin: handlers.onTouchStart,
    onActivate: handlers.onDrag,
    onUpdate: handlers.onDrag,
    // A pan that has not activated still reports its touches, until it fails or is cancelled.
    onTouchesUp: handlers.onRelease,
    onFinalize: handlers.onTouchEnd,
  });
  const hover = useHoverGesture({
    runOnJS: true,
    onBegin: handlers.onHover,
    onUpdate: handlers.onHover,
    onFinalize: handlers.onHoverEnd,
  });
  return (
    <GestureDetector gesture={useSimultaneousGestures(pan, hover)} touchAction="pan-x">
      <View collapsable={false} style={{ height }} />
    </GestureDetector>
  );
});
