/** Numbers that the app and the service must agree on. */

export const REQUEST_LIFETIME_SEC = 120;
export const TRUST_LIFETIME_SEC = 6 * 60 * 60;
export const ENROLLMENT_CODE_LIFETIME_SEC = 10 * 60;
export const MAILED_CODE_LIFETIME_SEC = 10 * 60;

/** A gate syncs every five minutes, so this is three missed syncs. */
export const SERVER_SILENT_AFTER_SEC = 16 * 60;

export const KEYS_PER_SET = 10;
export const FEW_KEYS_BELOW = 3;

export const OFFLINE_WINDOW_SEC = { min: 30, max: 300, default: 60 };
export const PASSWORD_LENGTH = { min: 10, max: 200 };
export const MAX_EMAIL_LENGTH = 254;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_SERVER_NAME_LENGTH = 64;
