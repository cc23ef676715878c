import { createCantus } from '../exercise/cantus';
import { applyEdit } from '../exercise/edits';
import { getLine, type TickRange } from '../exercise/line';
import type { Counterpoint } from '../exercise/model';
import { getBarStartTick, getEndTick, TICKS_PER_BAR } from '../music/duration';
import type { Pitch } from '../music/pitch';
import type { Finding } from '../rules/finding';
import type { Fix } from '../solver/findFix';
import type { Hint } from '../solver/suggestHint';

export interface Passage extends TickRange {
  readonly counterpoint: Counterpoint;
}

/** Returns the bars from `firstBar` to `lastBar`, limited to those that exist. */
export function createPassage(
  counterpoint: Counterpoint,
  firstBar = 1,
  lastBar = Infinity,
): Passage {
  const { barCount } = getLine(counterpoint);
  return {
    counterpoint,
    startTick: getBarStartTick(Math.max(1, firstBar)),
    endTick: Math.min(barCount, lastBar) * TICKS_PER_BAR,
  };
}

/** Returns the bars of `finding` with a lead-in for a single bar, then the same bars fixed. */
export function createFindingPassages(
  counterpoint: Counterpoint,
  finding: Finding,
  fix: Fix | undefined,
): Passage[] {
  const notes = [
    ...counterpoint.notes.filter(({ id }) => finding.noteIds.includes(id)),
    ...(fix?.changedNotes ?? []),
  ];
  const bars = notes.map(({ bar }) => bar);
  const lastBar = Math.max(finding.bar, ...bars);
  const versions = fix ? [counterpoint, { ...counterpoint, notes: fix.notes }] : [counterpoint];
  return versions.map((version) => createPassage(version, Math.min(lastBar - 1, ...bars), lastBar));
}

/** Returns the bar before the hinted note, and its own bar up to the end of that note. */
export function createHintPassage(counterpoint: Counterpoint, hint: Hint): Passage {
  const result = applyEdit(getLine(counterpoint), hint.edit);
  const notes = result.status === 'applied' ? result.notes : counterpoint.notes;
  return {
    ...createPassage({ ...counterpoint, notes }, hint.note.bar - 1),
    endTick: getEndTick(hint.note),
  };
}

/** Returns one bar in which the cantus sounds `pitch` alone. */
export function createSinglePitchCounterpoint(pitch: Pitch): Counterpoint {
  return {
    species: 1,
    position: 'above',
    cantusId: 'custom',
    customCantus: createCantus('ionian', [pitch]),
    notes: [],
  };
}
