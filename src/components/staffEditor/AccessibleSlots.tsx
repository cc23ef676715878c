import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SLOT_ELEMENT_WIDTH } from '../../config/editor';
import { findTickX } from '../../core/engraving/hitTest';
import { listSlots } from '../../core/exercise/slots';
import { createCommandEdit, createSlotEdit, getReferenceStep } from '../../core/input/noteInput';
import { describeSlot } from '../../core/input/slotDescription';
import { MIDDLE_LINE_STEPS, type StepRange } from '../../core/music/clef';
import { formatPitch } from '../../core/music/pitch';
import { useStableCallback } from '../hooks/useStableCallback';
import type { EditableSystemProps } from './staffEditing';

const ACTIONS = [
  { name: 'increment', label: 'Up a step' },
  { name: 'decrement', label: 'Down a step' },
  { name: 'activate', label: 'Write or select' },
  { name: 'flat', label: 'Flat' },
  { name: 'natural', label: 'Natural' },
  { name: 'sharp', label: 'Sharp' },
  { name: 'delete', label: 'Delete' },
] as const;

interface SlotElementProps extends StepRange {
  tick: number;
  label: string;
  step: number;
  valueText: string;
  x: number;
  onAction: (tick: number, actionName: string) => void;
}

const SlotElement = memo(function SlotElement({
  tick,
  label,
  step,
  lowestStep,
  highestStep,
  valueText,
  x,
  onAction,
}: SlotElementProps) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={lowestStep}
      aria-valuemax={highestStep}
      aria-valuenow={step}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onAction(tick, nativeEvent.actionName)}
      style={[styles.slot, { left: x - SLOT_ELEMENT_WIDTH / 2 }]}
    />
  );
});

/** One adjustable element for each slot, so that a line can be written with a screen reader. */
export const AccessibleSlots = memo(function AccessibleSlots({
  layout,
  system,
  staffSpace,
  editing,
}: EditableSystemProps) {
  const { score, staves } = layout;
  const slots = system.bars.flatMap(({ bar }) => listSlots(score.line, bar, editing.inputDuration));

  const handleAction = useStableCallback((tick: number, actionName: string) => {
    const note = slots.find((slot) => slot.tick === tick)?.note;
    const action = ACTIONS.find(({ name }) => name === actionName)?.name ?? 'activate';
    if (note && action === 'activate') editing.onSelectNote(note);
    else if (note && action !== 'activate') editing.onEdit(createCommandEdit(action, score, note));
    else if (action !== 'delete') {
      editing.onEdit(
        createSlotEdit({ tick }, getReferenceStep(score, tick), editing.inputDuration),
      );
    }
  });

  return slots.map((slot) => (
    <SlotElement
      key={slot.tick}
      {...staves.lineRange}
      tick={slot.tick}
      label={describeSlot(score, slot, editing.findings)}
      step={slot.note?.step ?? MIDDLE_LINE_STEPS[score.lineClef]}
      valueText={slot.note ? formatPitch(slot.note) : 'no note'}
      x={(findTickX(system, slot.tick) ?? 0) * staffSpace}
      onAction={handleAction}
    />
  ));
});

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, bottom: 0, width: SLOT_ELEMENT_WIDTH },
});
