import { z } from 'zod';

import {
  MAX_CANTUS_BAR_COUNT,
  MAX_STEP,
  MAX_TITLE_LENGTH,
  MIN_CANTUS_BAR_COUNT,
  MIN_STEP,
} from '../../config/limits';
import { createRange } from '../collections';
import { findTitleError } from '../exercise/exercise';
import { ALL_SPECIES, POSITIONS, SCHEMA_VERSION } from '../exercise/model';
import { DURATIONS, TICKS_PER_BAR } from '../music/duration';
import { MODES } from '../music/mode';
import { ACCIDENTALS } from '../music/pitch';

const pitchFields = { step: z.int().min(MIN_STEP).max(MAX_STEP), accidental: z.enum(ACCIDENTALS) };

const noteSchema = z.object({
  id: z.string().min(1),
  bar: z.int().min(1),
  beat: z.literal(createRange(0, TICKS_PER_BAR - 1).map((offset) => offset / TICKS_PER_BAR)),
  duration: z.enum(DURATIONS),
  ...pitchFields,
  tiedFromPrevious: z.boolean(),
  isRest: z.boolean(),
  isGenerated: z.boolean().optional(),
});

const cantusSchema = z.object({
  mode: z.enum(MODES),
  notes: z
    .array(z.object({ bar: z.int(), ...pitchFields }))
    .min(MIN_CANTUS_BAR_COUNT)
    .max(MAX_CANTUS_BAR_COUNT),
});

const timestampSchema = z.iso.datetime({ offset: true });

/** The shape of each field. `parseExerciseFile` checks how the fields relate. */
export const exerciseSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: z.string().min(1),
  title: z
    .string()
    .refine((title) => !findTitleError(title), `expected 1 to ${MAX_TITLE_LENGTH} characters`),
  species: z.literal(ALL_SPECIES),
  cantusId: z.enum([...MODES, 'custom']),
  customCantus: cantusSchema.optional(),
  position: z.enum(POSITIONS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  notes: z.array(noteSchema),
});

export const newerVersionSchema = z.object({ schemaVersion: z.int().gt(SCHEMA_VERSION) });
