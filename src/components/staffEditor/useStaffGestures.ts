import { useCallback, useRef, useState } from 'react';
import {
  useCompetingGestures,
  useHoverGesture,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import {
  DRAG_ACTIVATION_DISTANCE,
  LONG_PRESS_DURATION_MS,
  MAX_TAP_DURATION_MS,
  SCROLL_ACTIVATION_DISTANCE,
} from '../../config/editor';
import { clampStep, findStaffTarget, type StaffTarget } from '../../core/engraving/hitTest';
import type { Point } from '../../core/engraving/shapes';
import { getFirstWritableTick } from '../../core/exercise/openingRest';
import { createSlotEdit } from '../../core/input/noteInput';
import { useRuntime } from '../hooks/useRuntime';
import { useStableCallback } from '../hooks/useStableCallback';
import type { EditableSystemProps } from './staffEditing';

export interface PointerPreview extends StaffTarget {
  readonly visibleRange: { left: number; right: number };
}

interface ActiveTouch {
  readonly start: StaffTarget;
  readonly startY: number;
  step: number;
  isDown: boolean;
}

/**
 * Turns touches on the line's staff into edits. `surfaceTop` is the distance in points from the
 * top of the system to the view that receives the gestures.
 */
export function useStaffGestures(
  { layout, system, staffSpace, editing, getVisibleRange }: EditableSystemProps,
  surfaceTop: number,
) {
  const { haptics } = useRuntime();
  const [preview, setPreview] = useState<PointerPreview>();
  const touchRef = useRef<ActiveTouch>(undefined);

  function findTarget({ x, y }: Point): StaffTarget {
    return findStaffTarget(
      layout,
      system,
      { x: x / staffSpace, y: (y + surfaceTop) / staffSpace },
      editing.inputDuration,
    );
  }

  function showPreview(target: StaffTarget): void {
    const isWritable =
      !target.isOnNotehead && target.slot.tick >= getFirstWritableTick(layout.score.line.species);
    if (!isWritable) setPreview(undefined);
    else if (target.step !== preview?.step || target.slot.tick !== preview.slot.tick)
      setPreview({ ...target, visibleRange: getVisibleRange() });
  }

  const hidePreview = useCallback(() => setPreview(undefined), []);
  const handleHover = useStableCallback((point: Point) => {
    if (!touchRef.current?.isDown) showPreview(findTarget(point));
  });

  const beginTouch = useStableCallback((point: Point) => {
    const start = findTarget(point);
    touchRef.current = { start, startY: point.y, step: start.step, isDown: true };
    showPreview(start);
  });

  const dragTouch = useStableCallback(({ y }: Point) => {
    const touch = touchRef.current;
    if (!touch) return;
    const step = clampStep(
      layout.staves.lineRange,
      touch.start.step + Math.round((2 * (touch.startY - y)) / staffSpace),
    );
    if (step === touch.step) return;
    touch.step = step;
    haptics.triggerFeedback('step');
    showPreview({ slot: touch.start.slot, step, isOnNotehead: false });
  });

  // The pan can finalize before the tap activates, so the touch stays until it is committed.
  const endTouch = useStableCallback(() => {
    if (touchRef.current) touchRef.current.isDown = false;
    hidePreview();
  });

  const commitTouch = useStableCallback(({ canceled }: { canceled: boolean }) => {
    const touch = touchRef.current;
    touchRef.current = undefined;
    if (!touch || canceled) return;
    const { slot } = touch.start;
    if (slot.note?.step === touch.step) editing.onSelectNote(slot.note);
    else editing.onEdit(createSlotEdit(slot, touch.step, editing.inputDuration));
  });

  const deleteHeldNote = useStableCallback(() => {
    const start = touchRef.current?.start;
    if (!start?.isOnNotehead || !start.slot.note) return;
    touchRef.current = undefined;
    editing.onEdit({ type: 'delete', noteId: start.slot.note.id });
  });

  // Without runOnJS, the callbacks would run as worklets on the UI thread.
  const pan = usePanGesture({
    runOnJS: true,
    testID: 'staff-pan',
    maxPointers: 1,
    activeOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetX: [-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE],
    onBegin: beginTouch,
    onActivate: dragTouch,
    onUpdate: dragTouch,
    onDeactivate: commitTouch,
    onFinalize: endTouch,
  });
  const tap = useTapGesture({
    runOnJS: true,
    testID: 'staff-tap',
    maxDuration: MAX_TAP_DURATION_MS,
    maxDeltaX: SCROLL_ACTIVATION_DISTANCE,
    onDeactivate: commitTouch,
  });
  const longPress = useLongPressGesture({
    runOnJS: true,
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: DRAG_ACTIVATION_DISTANCE,
    onActivate: deleteHeldNote,
  });
  const hover = useHoverGesture({
    runOnJS: true,
    onBegin: handleHover,
    onUpdate: handleHover,
    onFinalize: hidePreview,
  });

  return {
    gesture: useSimultaneousGestures(useCompetingGestures(pan, tap), longPress, hover),
    preview,
  };
}
