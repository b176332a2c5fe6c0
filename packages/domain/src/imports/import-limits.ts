export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 1000;
/** The most updates in one `applyImportUpdates` request. */
export const MAX_IMPORT_BATCH_SIZE = 25;
/** Corrections travel in the URL, whose length is limited. */
export const MAX_IMPORT_CORRECTION_COUNT = 50;
export const MAX_IMPORT_CORRECTION_LENGTH = 60;
