/** Product limits that more than one layer reads. */

export const MAX_MEASUREMENT_NAME_LENGTH = 60;
export const MAX_PROJECT_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_POINT_COUNT = 50;

export const FREE_MEASUREMENT_LIMIT = 20;
export const FREE_MONTHLY_EXPORT_LIMIT = 3;

export const DELETION_UNDO_WINDOW_MS = 5000;
