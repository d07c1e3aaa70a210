import { createContext, use } from 'react';

import { createTheme, DEFAULT_THEME_KEY, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(createTheme(DEFAULT_THEME_KEY, 'light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}
