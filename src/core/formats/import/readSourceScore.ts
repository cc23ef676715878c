import type { XmlElement } from '@rgrove/parse-xml';

import { MAX_CANTUS_BAR_COUNT, MAX_TITLE_LENGTH } from '../../../config/limits';
import { findMinimum, getItem, groupBy, sortBy } from '../../collections';
import { InputError } from '../../InputError';
import { formatBarList } from '../../music/duration';
import { REPLACEMENT_CHARACTER } from '../../text';
import { findChild, findText, listChildren, readDocument } from './readDocument';
import {
  countFifths,
  createBarError,
  readPart,
  type SourceNote,
  type SourcePart,
} from './readPart';
import { createThirdVoiceError, separateVoices } from './separateVoices';

export interface SourceVoice {
  readonly partName: string;
  readonly notes: readonly SourceNote[];
}

/** The music of an imported file, before it is interpreted as an exercise. */
export interface SourceScore {
  readonly title: string | undefined;
  /** One or two voices, top to bottom. */
  readonly voices: readonly SourceVoice[];
  /** True when the file's last part is empty, as if left for a line below. */
  readonly hasEmptyLowerPart: boolean;
  readonly barCount: number;
  /** The key signature; negative for flats. */
  readonly fifths: number;
  readonly warnings: readonly string[];
}

function readTitle(root: XmlElement, warnings: string[]): string | undefined {
  const titleCredit = listChildren(root, 'credit').find(
    (credit) => findText(credit, 'credit-type') === 'title',
  );
  const text =
    findText(root, 'work', 'work-title') ||
    findText(root, 'movement-title') ||
    findText(titleCredit, 'credit-words');
  if (!text) return undefined;
  if (text.includes(REPLACEMENT_CHARACTER)) {
    warnings.push('The title was not saved as UTF-8 or UTF-16, so it is left out.');
    return undefined;
  }
  const characters = [...text.replace(/\s+/g, ' ')];
  if (characters.length > MAX_TITLE_LENGTH) {
    warnings.push(`The title is shortened to ${MAX_TITLE_LENGTH} characters.`);
  }
  return characters.slice(0, MAX_TITLE_LENGTH).join('');
}

function readPartName(root: XmlElement, part: XmlElement): string {
  const scorePart = listChildren(findChild(root, 'part-list'), 'score-part').find(
    ({ attributes }) => attributes.id === part.attributes.id,
  );
  return findText(scorePart, 'part-name') ?? '';
}

/** Prefers a part at concert pitch, since horns are often written without a key signature. */
function readFifths(parts: readonly SourcePart[], barCount: number): number {
  const { keys } = findMinimum(parts, ({ transposition }) => Math.abs(countFifths(transposition)));
  const fifths = keys.find(({ bar }) => bar === 1)?.fifths ?? 0;
  const change = keys.find((key) => key.bar <= barCount && key.fifths !== fifths);
  if (change) {
    throw createBarError(change.bar, 'changes the key signature. An exercise stays in one mode.');
  }
  return fifths;
}

function assertSingleExercise(parts: readonly SourcePart[], barCount: number): void {
  const endBar = parts
    .flatMap(({ sectionEndBars }) => sectionEndBars)
    .find((bar) => bar > 0 && bar < barCount);
  if (endBar) {
    throw createBarError(
      endBar,
      'ends on a double barline and more music follows. The file seems to hold several exercises; save each in a file of its own.',
    );
  }
  const breve = parts
    .flatMap(({ notes }) => notes)
    .find(({ isBreve, bar }) => isBreve && bar < barCount);
  if (breve) {
    throw createBarError(
      breve.bar,
      'has a breve. Only the last note can be longer than a whole note.',
    );
  }
  if (barCount > MAX_CANTUS_BAR_COUNT) {
    throw new InputError(
      `The music runs to bar ${barCount}, past the limit of ${MAX_CANTUS_BAR_COUNT} bars.`,
    );
  }
}

/** Returns the last bar that strikes a note. Later bars only hold a final breve as tied notes. */
function findFinalBar(notes: readonly SourceNote[]): number {
  return notes.reduce(
    (finalBar, { bar, isTieEnd, duration }) =>
      isTieEnd && duration === 'whole' ? finalBar : Math.max(finalBar, bar),
    0,
  );
}

/** Throws an `InputError` that names the cause and, where there is one, the bar. */
export function readSourceScore(bytes: Uint8Array): SourceScore {
  const root = readDocument(bytes);
  const allParts = listChildren(root, 'part').map((element) => ({ ...readPart(element), element }));
  const parts = allParts.filter(({ notes }) => notes.length > 0);
  if (parts.length === 0) throw new InputError('The file has no notes.');
  const notes = parts.flatMap((part) => part.notes);
  const barCount = findFinalBar(notes);
  assertSingleExercise(parts, barCount);

  const warnings: string[] = [];
  if (notes.some(({ isBreve, bar }) => isBreve || bar > barCount)) {
    warnings.push(`The long last note in bar ${barCount} is written as one whole note.`);
  }
  const voices: SourceVoice[] = [];
  for (const part of parts) {
    for (const [, staffNotes] of sortBy([...groupBy(part.notes, ({ staff }) => staff)], ([staff]) =>
      Number(staff),
    )) {
      const separated = separateVoices(staffNotes.filter(({ bar }) => bar <= barCount));
      voices.push(
        ...separated.voices.map((voiceNotes) => ({
          partName: readPartName(root, part.element),
          notes: voiceNotes,
        })),
      );
      if (voices.length > 2) {
        throw createThirdVoiceError(
          Math.max(...voices.slice(0, 3).map((voice) => voice.notes[0]?.bar ?? 1)),
        );
      }
      if (separated.unisonBars.length > 0) {
        warnings.push(
          `A single note among the chords is read as a unison in ${formatBarList(separated.unisonBars)}.`,
        );
      }
    }
  }
  const title = readTitle(root, warnings);
  return {
    title,
    voices,
    hasEmptyLowerPart: getItem(allParts, -1).notes.length === 0,
    barCount,
    fifths: readFifths(parts, barCount),
    warnings,
  };
}
