export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 24;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 160;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 15;
export const MAX_GEAR_ITEM_COUNT = 30;
export const MAX_GEAR_NAME_LENGTH = 60;
export const AVATAR_SIZE_PX = 512;
export const MAX_AVATAR_SIZE_BYTES = 2 * 1024 * 1024;

export const MIN_DURATION_MS = 3_000;
export const MAX_DURATION_MS = 90_000;
/** Upper bound of a trim position in the uploaded file. */
export const MAX_SOURCE_DURATION_MS = 4 * 60 * 60 * 1000;
export const MAX_FILE_SIZE_MB = 200;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;
/** Posts with durationMs below this value loop by default. */
export const DEFAULT_LOOP_THRESHOLD_MS = 30_000;

export const MAX_CAPTION_LENGTH = 300;
export const MAX_TUNING_LENGTH = 30;
export const MAX_TAB_TEXT_LENGTH = 5_000;
export const MAX_CHORD_MARK_COUNT = 200;
export const MAX_TAB_SYNC_POINT_COUNT = 2_000;
export { MAX_CAPO_FRET } from '@riffcue/music';

export const MAX_COMMENT_LENGTH = 500;
export const MAX_SEARCH_QUERY_LENGTH = 100;
export const MAX_REPORT_DETAILS_LENGTH = 500;
export const REQUEST_TIMEOUT_MS = 15_000;

export const MAX_LIVE_TITLE_LENGTH = 80;
export const MAX_LIVE_DURATION_MS = 4 * 60 * 60 * 1000;
export const LIVE_SIGNAL_TIMEOUT_MS = 60_000;
export const MAX_CHAT_MESSAGE_LENGTH = 200;
export const CHAT_INTERVAL_MS = 2_000;
export const CHAT_HISTORY_COUNT = 50;
export const MAX_HEART_BATCH_COUNT = 20;
