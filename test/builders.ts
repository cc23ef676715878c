import { createRange } from '../src/core/collections';
import { createExercise } from '../src/core/exercise/exercise';
import type { Counterpoint, Exercise, Note } from '../src/core/exercise/model';
import { parseCounterpoint, type CounterpointNotation } from '../src/core/exercise/notation';
import { getBarStartTick, getEndTick, getStartTick } from '../src/core/music/duration';
import { getLetter, getOctave } from '../src/core/music/pitch';
import type { RuleId } from '../src/core/rules/catalogue';
import { checkExercise } from '../src/core/rules/checkExercise';
import type { Finding } from '../src/core/rules/finding';
import type { Severity } from '../src/core/rules/rule';

/** Builds an exercise from `parseLine` notation; by default above the Dorian cantus. */
export function buildExercise(notation: CounterpointNotation & { title?: string }): Exercise {
  return createExercise({ ...parseCounterpoint(notation), title: notation.title });
}

export function getRuleIds(exercise: Counterpoint): string[] {
  return checkExercise(exercise).map(({ ruleId }) => ruleId);
}

/** Returns each finding as `ruleId@bar`. */
export function getFindingLabels(exercise: Counterpoint, severity?: Severity): string[] {
  return checkExercise(exercise)
    .filter((finding) => !severity || finding.severity === severity)
    .map(({ ruleId, bar }) => `${ruleId}@${bar}`);
}

export function getFinding(exercise: Counterpoint, ruleId: RuleId): Finding {
  const finding = checkExercise(exercise).find((candidate) => candidate.ruleId === ruleId);
  if (!finding) throw new Error(`exercise has no finding with ruleId "${ruleId}"`);
  return finding;
}

function formatToken(note: Note): string {
  const sign = { none: '', flat: 'b', natural: 'n', sharp: '#' }[note.accidental];
  const name = note.isRest ? 'r' : `${getLetter(note.step)}${sign}${getOctave(note.step)}`;
  return `${note.tiedFromPrevious ? '~' : ''}${name}:${note.duration.charAt(0)}`;
}

/** The inverse of `parseLine`, with every value spelled out and `_` for a gap within a bar. */
export function formatLine(notes: readonly Note[]): string {
  return createRange(1, notes.at(-1)?.bar ?? 0)
    .map((bar) =>
      notes
        .filter((note) => note.bar === bar)
        .map((note, index, barNotes) => {
          const previous = barNotes[index - 1];
          const expectedTick = previous ? getEndTick(previous) : getBarStartTick(bar);
          return getStartTick(note) > expectedTick ? `_ ${formatToken(note)}` : formatToken(note);
        })
        .join(' '),
    )
    .join(' | ');
}
