const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

export const SAVED_COMPARISON_LIMIT = 20;
export const COMPARISON_NAME_MAX_LENGTH = 40;
export const RECENT_SEARCH_LIMIT = 10;

export const REQUEST_TIMEOUT_MS = 10 * SECOND;
export const FRESH_FOR_MS = 15 * SECOND;
export const LONG_LIST_FRESH_FOR_MS = 10 * MINUTE;
export const LIVE_REFRESH_MS = 15 * SECOND;
export const AROUND_KICKOFF_MS = 2 * HOUR;
export const OFFLINE_MAX_AGE_MS = 24 * HOUR;
export const REPLY_CACHE_MAX_BYTES = 3_000_000;

export const VIDEO_WAIT_MS = 15 * SECOND;
export const INTERSTITIAL_GAP_MS = 5 * MINUTE;
export const INTERSTITIAL_WAIT_MS = SECOND;
export const TOAST_MS = 5 * SECOND;
