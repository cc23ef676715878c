/** The scheduler wakes at this interval and schedules what starts within the lookahead. */
export const SCHEDULER_INTERVAL_MS = 25;
export const LOOKAHEAD_SECONDS = 0.2;

/** The least time between scheduling a note and its start. */
export const START_DELAY_SECONDS = 0.04;
export const PASSAGE_GAP_SECONDS = 0.6;
export const NOTE_PREVIEW_SECONDS = 0.6;

/** Time constants of the exponential fades. */
export const ATTACK_SECONDS = 0.004;
export const RELEASE_SECONDS = 0.035;
export const STOP_FADE_SECONDS = 0.015;

/** From the start of a fade to the moment when its source can stop inaudibly. */
export const FADE_TAIL_SECONDS = 0.3;

export const PART_GAINS = { normal: 0.55, emphasized: 0.75, reduced: 0.25 };
export const PART_PANS = { cantus: -0.25, line: 0.25 };

/** The level of every sample, which a pure tone matches. */
export const SAMPLE_RMS_LEVEL = 0.15;

/** Each instrument is sampled from `lowest` to `highest`, every `spacing` MIDI notes. */
export const SAMPLED_NOTES = { lowest: 38, highest: 86, spacing: 4 };

/** A sample starts at its first frame above this amplitude, which skips the MP3 encoder's delay. */
export const SILENCE_THRESHOLD = 0.02;

/** Strings speak slowly, so a note shorter than `SHORT_NOTE_SECONDS` skips part of the attack. */
export const SHORT_NOTE_SECONDS = 0.5;
export const SHORT_NOTE_SKIP_SECONDS = 0.08;

/** A decoded sample takes 1.25 MB at 48 kHz. */
export const MAX_CACHED_SAMPLE_COUNT = 20;
