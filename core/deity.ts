import { z } from 'zod';

import { idSchema } from './ids';
import { MAX_CHANT_TEXT_LENGTH, MAX_DEITY_NAME_LENGTH } from './limits';
import { createTextSchema } from './text';

export const THEME_KEYS = ['rose', 'saffron', 'teal', 'indigo', 'green', 'gold'] as const;
export type ThemeKey = (typeof THEME_KEYS)[number];

export const PRESET_DEITY_IDS = ['radha', 'ram', 'krishna', 'samb-sadashiv'] as const;
export type PresetDeityId = (typeof PRESET_DEITY_IDS)[number];

export const PRESET_THEME_KEYS: Record<PresetDeityId, ThemeKey> = {
  radha: 'rose',
  ram: 'saffron',
  krishna: 'teal',
  'samb-sadashiv': 'indigo',
};

export function isPresetDeityId(deityId: string): deityId is PresetDeityId {
  return PRESET_DEITY_IDS.some((presetId) => presetId === deityId);
}

/** The stored form of a custom deity. It repeats no input limit, so that stored data always opens. */
export const customDeitySchema = z.object({
  id: idSchema,
  name: z.string(),
  chantText: z.string(),
  themeKey: z.enum(THEME_KEYS),
});
export type CustomDeity = z.infer<typeof customDeitySchema>;

/** A custom deity as a form or a request supplies it. */
export const customDeityInputSchema = customDeitySchema.extend({
  name: createTextSchema(MAX_DEITY_NAME_LENGTH),
  chantText: createTextSchema(MAX_CHANT_TEXT_LENGTH),
});
