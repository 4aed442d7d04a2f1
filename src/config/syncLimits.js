import { DAY_MS, MEGABYTE, MINUTE_MS, SECOND_MS } from './limits';

export const TOMBSTONE_MS = 30 * DAY_MS;
export const SYNC_FILE_NAME = 'channel-feed-reader-sync.json';
export const SYNC_MAX_BYTES = 100 * MEGABYTE;
export const RECORD_MAX_DEPTH = 20;
export const RECORDS_A_LINE = 500;

export const SYNC_AFTER_EDIT_MS = 2 * SECOND_MS;
export const SYNC_AFTER_POSITION_MS = MINUTE_MS;
// The file is written whole, so the larger it is, the longer ordinary edits wait for each other.
export const SYNC_BYTES_AN_HOUR = 12 * MEGABYTE;
export const SYNC_PULL_EVERY_MS = 3 * MINUTE_MS;
export const SYNC_RETRY_MS = MINUTE_MS;
export const SYNC_SECOND_LOOK_MS = 20 * SECOND_MS;
export const SYNC_TIMEOUT_MS = 30 * SECOND_MS;
export const SYNC_STUCK_AFTER_MS = DAY_MS;
export const UNREADABLE_SYNCS_BEFORE_OFFER = 2;

// The copy that the system's own backup takes. Android backs up nothing of an app that has over 25 MB.
export const SYSTEM_COPY_EVERY_MS = 10 * MINUTE_MS;
export const SYSTEM_COPY_MARKS_MAX = 120000;
