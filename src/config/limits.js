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
export const SEARCH_LONG_LIST = 1000;
export const SEARCH_SCREENFUL = 12;
export const SEARCH_VIDEOS_A_STEP = 20000;
export const SEARCH_PAUSE_MS = 250;
export const SEARCH_CACHE_BYTES = 32 * MEGABYTE;
// More changes than this, and a list is worked out afresh instead of patched.
export const PATCH_MAX = 256;
// Long work gives way to the screen this often.
export const STEP_MS = 25;
export const SECOND_TAP_MS = 400;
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
export const RETRY_SOON_MS = [15, 30, 60, 120, 240, 480].map((seconds) => seconds * SECOND_MS);
// An automatic round asks the likeliest channels, and skips those of the rest whose feed YouTube still caches.
export const ALWAYS_ASKED = 30;
export const FEED_CACHED_MS = 15 * MINUTE_MS;
export const UNCHECKED_AFTER_MS = HOUR_MS;
export const LISTS_INSIDE_A_ROUND = 120;
export const EARLY_ACCESS_MS = 30 * DAY_MS;
export const PAGE_READS_AN_HOUR = 60;
export const PAGE_READS_KEPT_FOR_GAPS = 15;
export const LIST_PAGE_VIDEOS = 100;
export const TAB_VIDEOS = 30;
export const ROW_DETAILS_AFTER_MS = 600;
export const LIVE_STATUS_MS = HOUR_MS;
export const CLOCK_SLACK_MS = 20 * MINUTE_MS;
export const FEED_MAX_TAGS = 2000;
export const FEED_MAX_BYTES = 2 * MEGABYTE;
export const PAGE_MAX_BYTES = 8 * MEGABYTE;

// Storage. 50 descriptions of 5,000 three-byte characters stay under 1 MB.
export const VIDEOS_A_PAGE = 50;
export const VIDEO_PAGES_A_READ = 200;
export const DESCRIPTION_PAGES_A_READ = 8;
export const TITLE_MAX = 200;
export const DESCRIPTION_MAX = 5000;
export const MARK_SHARDS = 1024;
export const SHARDS_A_READ = 64;
export const VALUES_A_WRITE = 32;
export const CHANNEL_SHARDS = 16;
export const USAGE_SHARDS = 32;
export const SAVE_RETRY_MS = 5 * SECOND_MS;

// The log
export const LOG_ENTRIES_MAX = 50;
export const LOG_FRAMES_MAX = 12;
export const LOG_LINE_MAX = 300;

// The Player
export const WATCHED_MARGIN_SEC = 10;
export const AD_MAX_SEC = 180;
export const SAMPLE_EVERY_MS = SECOND_MS;
export const PLAYER_CHECK_EVERY_MS = 250;
export const POSITION_LOSS_MAX_SEC = 5;
export const PLAYER_LOAD_TIMEOUT_MS = 15 * SECOND_MS;
export const LENGTH_WAIT_MS = 5 * SECOND_MS;
export const GUESSES_KEPT = 200;
export const PIP_LAYOUT_MS = 150;
export const PIP_GIVE_UP_MS = 1500;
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

// A system sheet sends the app to the background this soon after it is asked for, and answers this soon after.
export const SHEET_OPENS_WITHIN_MS = 3 * SECOND_MS;
export const SHEET_ANSWERS_WITHIN_MS = SECOND_MS;

// A child's time
export const DAILY_MINUTES = [0, 5, 15, 30, 45, 60, 90, 120];
export const MORE_TIME_SEC = 15 * 60;
export const TIME_WARNING_SEC = 2 * 60;
export const USAGE_SAVE_EVERY_SEC = 3;
export const SERVER_TIME_WAIT_MS = 3 * SECOND_MS;
export const RECORD_DAYS = 30;
export const PICTURES_IN_A_ROW = 12;

// Names
export const PROFILE_NAME_MAX = 24;
export const FOLDER_NAME_MAX = 40;
export const CHANNEL_NAME_MAX = 100;
export const MUTED_PHRASE_MAX = 60;

// An import of this many channels offers to start them as watched.
export const LARGE_IMPORT = 10;
export const NAMES_RESOLVED_MAX = 200;

// Premium
export const FREE_CHANNELS = 5;
export const ENTITLEMENT_GRACE_MS = 7 * DAY_MS;
export const STORE_TIMEOUT_MS = 15 * SECOND_MS;
export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'];
