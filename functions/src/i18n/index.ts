import type { Language } from '@core';

import { en } from './en';
import { hi } from './hi';

export type ServerText = typeof en;

export const SERVER_TEXT: Record<Language, ServerText> = { en, hi };
