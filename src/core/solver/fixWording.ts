import { getItem } from '../collections';
import type { Edit } from '../exercise/edits';
import type { Note } from '../exercise/model';
import { formatBarRange, formatDuration, formatOnset } from '../music/duration';
import { formatIntervalToCantus } from '../music/interval';
import { formatPitch } from '../music/pitch';
import type { LineContext } from '../rules/analysis';
import { formatList } from '../text';

export interface FixWording {
  /** "Try D5 in bar 9" */
  readonly proposal: string;
  /** The rest of the sentence: ", a sixth above the cantus." */
  readonly detail: string;
  /** "Use D5" */
  readonly actionLabel: string;
}

export function describeFix(
  edit: Edit,
  changedNotes: readonly Note[],
  context: LineContext,
): FixWording {
  const first = getItem(changedNotes, 0);
  if (edit.type === 'setDuration') {
    return {
      proposal: `Try ${formatDuration(edit.duration)} in ${formatOnset(first)}`,
      detail: '.',
      actionLabel: `Use ${edit.duration}`,
    };
  }
  if (edit.type === 'toggleTie') {
    return first.tiedFromPrevious
      ? {
          proposal: `Try tying ${formatPitch(first)} into ${formatOnset(first)}`,
          detail: '.',
          actionLabel: 'Add tie',
        }
      : {
          proposal: `Try ${formatPitch(first)} in ${formatOnset(first)} without its tie`,
          detail: '.',
          actionLabel: 'Untie',
        };
  }
  const pitchNames = [...new Set(changedNotes.map(formatPitch))];
  if (changedNotes.length > 1) {
    return {
      proposal: `Try ${formatList(pitchNames, 'and')} in ${formatBarRange(first.bar, getItem(changedNotes, -1).bar)}`,
      detail: ', as shown on the staff.',
      actionLabel: `Use ${pitchNames.length > 1 ? 'both' : formatPitch(first)}`,
    };
  }
  return {
    proposal: `Try ${formatPitch(first)} in ${formatOnset(first)}`,
    detail: `, ${formatIntervalToCantus(first, getItem(context.cantusNotes, first.bar - 1))}.`,
    actionLabel: `Use ${formatPitch(first)}`,
  };
}
