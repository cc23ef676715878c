export const EXERCISE_FILE_EXTENSION = '.json';

/** The suffixes name the app, so that a text editor's own `.bak` or `.tmp` is left alone. */
export const TEMPORARY_FILE_SUFFIX = '.cambiata.tmp';
export const BACKUP_FILE_SUFFIX = '.cambiata.bak';

export const QUARANTINE_DIRECTORY = 'set-aside';
export const QUARANTINE_RECORD_DIRECTORY = `${QUARANTINE_DIRECTORY}/records`;

/** Files read before the library shows its first rows, and in each later batch. */
export const FIRST_BATCH_FILE_COUNT = 12;
export const BATCH_FILE_COUNT = 40;

export const SETTINGS_STORAGE_KEY = 'settings';
