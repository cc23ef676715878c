export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_TITLE_LENGTH = 120;
export const MIN_CANTUS_BAR_COUNT = 5;
export const MAX_CANTUS_BAR_COUNT = 32;
export const MAX_EXERCISE_FILE_BYTES = BYTES_PER_MEGABYTE;

/** Applies to an imported file and to its content after decompression. */
export const MAX_IMPORT_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;

/** Diatonic steps from C4 that a stored or imported note may have: C1 to C8. */
export const MIN_STEP = -21;
export const MAX_STEP = 28;

/** Code points in a file's base name. At 4 bytes each, name and suffixes stay under 255 bytes. */
export const MAX_FILE_NAME_LENGTH = 55;
