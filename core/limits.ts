export const MAX_TAPS_PER_SECOND = 20;
export const MAX_SESSION_COUNT = 100_000;
export const MAX_SESSION_MINUTES = 1_440;
/** The lifetime total is limited to this count per started day of the account's age. */
export const MAX_COUNT_PER_ACCOUNT_DAY = MAX_TAPS_PER_SECOND * 86_400;

export const MAX_MANUAL_COUNT_PER_DAY = 100_000;
/** A manual entry is dated today or at most this many days earlier. */
export const MAX_MANUAL_ENTRY_AGE_DAYS = 7;

export const MAX_GOAL_TARGETS = { names: 100_000, malas: 500, minutes: 600 } as const;
export const MAX_SANKALP_COUNT = 1_000_000_000;
export const MAX_REMINDERS = 5;

// Text limits count graphemes.
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_DEITY_NAME_LENGTH = 40;
export const MAX_CHANT_TEXT_LENGTH = 80;
export const MAX_GROUP_NAME_LENGTH = 50;
/** Security rules cannot count graphemes, so they allow this multiple of each text limit. */
export const MAX_CODE_UNITS_PER_GRAPHEME = 10;

export const MAX_GROUPS_PER_USER = 10;
export const MAX_GROUP_MEMBERS = 50;
export const LEADERBOARD_SIZE = 100;

export const LINK_LIFETIME_MINUTES = 15;
