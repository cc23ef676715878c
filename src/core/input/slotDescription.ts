import type { Score } from '../engraving/score';
import type { Note } from '../exercise/model';
import type { Slot } from '../exercise/slots';
import { formatOnset, getEndTick, getOnset, getStartTick } from '../music/duration';
import { formatInterval, formatIntervalToCantus, getInterval } from '../music/interval';
import { formatPitch } from '../music/pitch';
import type { Finding } from '../rules/finding';
import { capitalizeText } from '../text';

/** Returns "A4 · fifth", the label of a preview note. */
export function formatPreviewLabel({ cantus }: Score, note: Note): string {
  const cantusNote = cantus?.notes[note.bar - 1];
  if (!cantusNote) return formatPitch(note);
  return `${formatPitch(note)} · ${formatInterval(getInterval(note, cantusNote)).replace(/^an? /, '')}`;
}

/** Returns "Bar 3, A4, a fifth above the cantus, fault: parallel fifths", for a screen reader. */
export function describeSlot(
  { line, cantus }: Score,
  { tick, note }: Slot,
  findings: readonly Finding[],
): string {
  const onset = getOnset(tick);
  const cantusNote = cantus?.notes[onset.bar - 1];
  const isRest = line.notes.some(
    (other) => other.isRest && getStartTick(other) <= tick && tick < getEndTick(other),
  );
  const details = note
    ? [
        formatPitch(note).replace('♭', ' flat ').replace('♯', ' sharp '),
        line.species === 5 && `${note.duration} note`,
        note.tiedFromPrevious && 'tied',
        note.isGenerated && 'generated',
        cantusNote && formatIntervalToCantus(note, cantusNote),
        ...findings
          .filter(({ noteIds }) => noteIds.includes(note.id))
          .map(({ severity, title }) => `${severity}: ${title.toLowerCase()}`),
      ]
    : [isRest ? 'rest' : 'empty', cantusNote && `cantus ${formatPitch(cantusNote)}`];
  return [capitalizeText(formatOnset(onset)), ...details].filter(Boolean).join(', ');
}
