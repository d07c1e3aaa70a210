import type { ThemeKey } from '@core';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createTheme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

interface ThemeProviderProps {
  themeKey: ThemeKey;
  children: ReactNode;
}

export function ThemeProvider({ themeKey, children }: ThemeProviderProps): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => createTheme(themeKey, scheme), [scheme, themeKey]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
