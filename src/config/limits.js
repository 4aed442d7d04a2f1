export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

export const FORMAT_VERSION = 1;

// The feed
export const UNWATCHED_LOOKBACK_MS = 7 * DAY_MS;
export const HISTORY_CAP = 1000;
export const OTHER_VIDEOS_KEPT = 200;
export const SHORT_MAX_SEC = 60;
export const FEED_ENTRIES = 15;
export const FIRST_SCREEN_ITEMS = 24;
export const SEARCH_GLANCE_VIDEOS = 1000;
export const SEARCH_PAUSE_MS = 250;
export const SEARCH_CACHE_BYTES = 24 * MEGABYTE;
// More changes than this, and a list is worked out afresh instead of patched.
export const PATCH_MAX = 256;
export const TOAST_MS = 5 * SECOND_MS;
export const UNDO_MS = 8 * SECOND_MS;

// Refresh
export const FETCHES_AT_ONCE = 6;
export const FETCH_TIMEOUT_MS = 15 * SECOND_MS;
export const REFRESH_EVERY_MS = 30 * MINUTE_MS;
export const PUBLISH_EVERY_MS = SECOND_MS;
export const FAILING_AFTER = 5;
export const FORBIDDEN_RUN = 3;
export const BACK_OFF_MS = [HOUR_MS, 2 * HOUR_MS, 4 * HOUR_MS];
export const PAGE_CHECKS_A_ROUND = 3;
export const PAGE_CHECK_EVERY_MS = DAY_MS;
export const OUTAGE_MIN_CHANNELS = 3;
export const FEED_MAX_BYTES = 2 * MEGABYTE;
export const PAGE_MAX_BYTES = 8 * MEGABYTE;

// Storage. 50 descriptions of 5,000 three-byte characters stay under 1 MB.
export const VIDEOS_A_PAGE = 50;
export const VIDEO_PAGES_A_READ = 200;
export const DESCRIPTION_PAGES_A_READ = 8;
export const TITLE_MAX = 200;
export const DESCRIPTION_MAX = 5000;
export const MARK_SHARDS = 1024;
export const CHANNEL_SHARDS = 16;
export const SAVE_RETRY_MS = 5 * SECOND_MS;

// The Player
export const WATCHED_MARGIN_SEC = 10;
export const AD_MAX_SEC = 180;
export const SAMPLE_EVERY_MS = SECOND_MS;
export const POSITION_LOSS_MAX_SEC = 5;
export const PLAYER_LOAD_TIMEOUT_MS = 15 * SECOND_MS;
export const SKIP_SEC = 10;
export const PLAYER_MIN_SIZE = 200;
export const CONTROLS_FADE_MS = 3 * SECOND_MS;
export const DOUBLE_TAP_MS = 300;

// The parent check
export const PIN_MIN = 4;
export const PIN_MAX = 6;
export const SUM_MIN = 10;
export const SUM_MAX = 49;
export const TRIES_BEFORE_WAIT = 5;
export const LOCK_OUT_MS = MINUTE_MS;
export const PASS_IDLE_MS = 2 * MINUTE_MS;

// Names
export const PROFILE_NAME_MAX = 24;
export const FOLDER_NAME_MAX = 40;
export const CHANNEL_NAME_MAX = 100;

// Import
export const LIST_MAX_BYTES = 10 * MEGABYTE;
export const LIST_MAX_CHANNELS = 10000;
export const LIST_MAX_DEPTH = 20;

// Premium
export const FREE_CHANNELS = 5;
export const ENTITLEMENT_GRACE_MS = 7 * DAY_MS;
export const STORE_TIMEOUT_MS = 15 * SECOND_MS;
export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'];

// Sync
export const TOMBSTONE_MS = 30 * DAY_MS;
export const SYNC_AFTER_EDIT_MS = 2 * SECOND_MS;
export const SYNC_AFTER_POSITION_MS = MINUTE_MS;
export const SYNC_RETRY_MS = MINUTE_MS;
export const SYNC_TIMEOUT_MS = 30 * SECOND_MS;
export const SYNC_MAX_BYTES = 100 * MEGABYTE;
export const SYNC_FILE_NAME = 'channel-feed-reader-sync.json';
export const UNREADABLE_SYNCS_BEFORE_OFFER = 2;
