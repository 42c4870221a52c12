export const MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 100 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
export const MAX_SHEET_ROWS = 500_000;
export const MAX_TAB_CELLS = 20_000_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_CELL_LENGTH = 2000;
export const MAX_ROWS_ABOVE_HEADER = 30;
