import { MEGABYTE } from './limits';

// Import
export const LIST_MAX_BYTES = 10 * MEGABYTE;
export const LIST_MAX_CHANNELS = 10000;
export const LIST_MAX_DEPTH = 20;
// Entries count duplicates, groups and what is left out. Pieces are words, tags and the items of JSON.
export const LIST_MAX_ENTRIES = 5 * LIST_MAX_CHANNELS;
export const LIST_MAX_PIECES = 50 * LIST_MAX_CHANNELS;
export const LIST_MAX_ENTRY_LENGTH = 100000;
