import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from './limits';
import { createTextSchema, normalizeToAscii } from './text';

export const LANGUAGES = ['en', 'hi'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH);

const MAX_EMAIL_LENGTH = 254;

/** Parses a typed address to its canonical form, which identifies the account. */
export const emailSchema = z
  .string()
  .overwrite((email) => normalizeToAscii(email).toLowerCase())
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

/** The stored form of a profile. It repeats no input limit, so that stored data always opens. */
export const profileSchema = z.object({
  displayName: z.string(),
  language: languageSchema,
  deityId: z.string(),
  timezone: z.string(),
  leaderboardOptIn: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;
