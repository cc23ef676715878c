import { getItem } from '../collections';
import type { Edit } from '../exercise/edits';
import { DURATIONS } from '../music/duration';
import { isSamePitch } from '../music/pitch';
import type { Rule } from '../rules/catalogue';
import { listModalPitches } from './candidates';
import type { SearchSpace } from './searchSpace';

/** Edits that touch only the notes from `firstIndex` to `lastIndex` of the line. */
export interface FixCandidate {
  readonly edits: readonly Edit[];
  readonly firstIndex: number;
  readonly lastIndex: number;
  /** Smaller for an edit that changes the line less. */
  readonly size: number;
}

/** The `size` of a tie or value edit, on the scale of steps that a pitch moves. */
const RHYTHM_EDIT_SIZE = 0.5;

/** Moves the notes from `firstIndex` to `lastIndex` to each other pitch, all to the same one. */
function listPitchCandidates(
  space: SearchSpace,
  firstIndex: number,
  lastIndex: number,
): FixCandidate[] {
  const notes = space.writtenLine.slice(firstIndex, lastIndex + 1).map(({ source }) => source);
  const note = getItem(notes, 0);
  if (note.isRest) return [];
  return listModalPitches(space.range, note.bar, space.context)
    .filter((pitch) => !isSamePitch(pitch, note))
    .map(({ step, accidental }) => ({
      edits: notes.map(({ id }) => ({ type: 'setPitch', noteId: id, step, accidental })),
      firstIndex,
      lastIndex,
      size: Math.abs(step - note.step),
    }));
}

function listRhythmCandidates(
  { writtenLine, context }: SearchSpace,
  index: number,
): FixCandidate[] {
  const { source } = getItem(writtenLine, index);
  const noteId = source.id;
  const edits: Edit[] = DURATIONS.filter((duration) => duration !== source.duration).map(
    (duration) => ({ type: 'setDuration', noteId, duration }),
  );
  // In species 4 equal pitches are always tied, so a fix may add a missing tie but remove none.
  const hasTie = writtenLine.slice(index, index + 2).some(({ isTied }) => isTied);
  if (context.species !== 4 || !hasTie) edits.push({ type: 'toggleTie', noteId });
  return edits.map((edit) => ({
    edits: [edit],
    firstIndex: index,
    lastIndex: index,
    size: RHYTHM_EDIT_SIZE,
  }));
}

/** Lists pitch changes of the note at `index`: alone, and together with the note tied to it. */
function listNoteCandidates(space: SearchSpace, index: number): FixCandidate[] {
  const isTiedOn = space.writtenLine[index + 1]?.isTied;
  const tiedCandidates = isTiedOn ? listPitchCandidates(space, index, index + 1) : [];
  return [...tiedCandidates, ...listPitchCandidates(space, index, index)];
}

/** Lists changes of one pitch or accidental and, for a rule about rhythm, of one tie or value. */
export function listSingleCandidates(
  space: SearchSpace,
  indexes: readonly number[],
  rule: Rule,
): FixCandidate[] {
  return indexes.flatMap((index) => {
    // A shorter value leaves a gap, which would suppress any rule without fixing the violation.
    const rhythmCandidates = listRhythmCandidates(space, index).filter(
      ({ edits }) => rule.topic === 'rhythm' || getItem(edits, 0).type === 'toggleTie',
    );
    return [...listNoteCandidates(space, index), ...rhythmCandidates];
  });
}

/** Lists `first` combined with each pitch change of the note after it. */
export function listPairCandidates(space: SearchSpace, first: FixCandidate): FixCandidate[] {
  const nextIndex = first.lastIndex + 1;
  if (nextIndex === space.writtenLine.length) return [];
  return listNoteCandidates(space, nextIndex).map((second) => ({
    edits: [...first.edits, ...second.edits],
    firstIndex: first.firstIndex,
    lastIndex: second.lastIndex,
    size: first.size + second.size,
  }));
}
