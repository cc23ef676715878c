import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { LONG_PRESS_DURATION_MS } from '../../config/editor';
import { OPACITIES } from '../../config/theme';
import { clampStep, findStaffTarget, type StaffTarget } from '../../core/engraving/hitTest';
import type { Point } from '../../core/engraving/shapes';
import type { Note } from '../../core/exercise/model';
import { getFirstWritableTick } from '../../core/exercise/openingRest';
import { createSlotEdit } from '../../core/input/noteInput';
import { useRuntime } from '../hooks/useRuntime';
import { useStableCallback } from '../hooks/useStableCallback';
import type { GestureHandlers } from './GestureSurface';
import type { EditableSystemProps } from './staffEditing';

export interface PointerPreview extends StaffTarget {
  readonly visibleRange: { left: number; right: number };
}

function runAfterNextFrame(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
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
export function useStaffTouches(
  { layout, system, staffSpace, editing, getVisibleRange }: EditableSystemProps,
  surfaceTop: number,
) {
  const { haptics } = useRuntime();
  const [preview, setPreview] = useState<PointerPreview>();
  const [previewOpacity] = useState(() => new Animated.Value(OPACITIES.previewNote));
  const touchRef = useRef<ActiveTouch>(undefined);
  const longPressTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelLongPress = useCallback(() => clearTimeout(longPressTimerRef.current), []);
  useEffect(() => cancelLongPress, [cancelLongPress]);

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
    previewOpacity.setValue(OPACITIES.previewNote);
    if (!isWritable) setPreview(undefined);
    else if (target.step !== preview?.step || target.slot.tick !== preview.slot.tick) {
      setPreview({ ...target, visibleRange: getVisibleRange() });
    }
  }

  const submitEdit = useStableCallback(editing.onEdit);

  function deleteHeldNote({ id }: Note): void {
    touchRef.current = undefined;
    submitEdit({ type: 'delete', noteId: id });
  }

  const hideIdlePreview = useStableCallback(() => {
    if (!touchRef.current?.isDown) setPreview(undefined);
  });

  const onTouchStart = useStableCallback((point: Point) => {
    const start = findTarget(point);
    const { note } = start.slot;
    touchRef.current = { start, startY: point.y, step: start.step, isDown: true };
    showPreview(start);
    if (note && start.isOnNotehead) {
      longPressTimerRef.current = setTimeout(() => deleteHeldNote(note), LONG_PRESS_DURATION_MS);
    }
  });

  const onDrag = useStableCallback(({ y }: Point) => {
    cancelLongPress();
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

  const onRelease = useStableCallback(() => {
    const touch = touchRef.current;
    touchRef.current = undefined;
    if (!touch) return;
    const { slot } = touch.start;
    if (slot.note?.step === touch.step) return editing.onSelectNote(slot.note);
    // The preview turns solid at once, so the note does not wait for the heavier edit.
    previewOpacity.setValue(1);
    runAfterNextFrame(() => submitEdit(createSlotEdit(slot, touch.step, editing.inputDuration)));
  });

  const onTouchEnd = useStableCallback(() => {
    cancelLongPress();
    if (touchRef.current) touchRef.current.isDown = false;
    runAfterNextFrame(hideIdlePreview);
  });

  const onHover = useStableCallback((point: Point) => {
    if (!touchRef.current?.isDown) showPreview(findTarget(point));
  });

  const onHoverEnd = useStableCallback(() => runAfterNextFrame(hideIdlePreview));

  const handlers: GestureHandlers = {
    onTouchStart,
    onDrag,
    onRelease,
    onTouchEnd,
    onHover,
    onHoverEnd,
  };
  return { handlers, preview, previewOpacity };
}
