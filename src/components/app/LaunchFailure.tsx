import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { DEFAULT_THEME_KEY } from '@/constants/theme';
import { en } from '@/i18n/en';
import { hi } from '@/i18n/hi';

/** The chosen language is in the storage that failed, so both languages are shown. */
export function LaunchFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <ThemeProvider themeKey={DEFAULT_THEME_KEY}>
      <Screen
        footer={<Button label={`${en.common.retry} · ${hi.common.retry}`} onPress={onRetry} />}
      >
        <EmptyState
          title={`${en.errors.launchTitle}\n${hi.errors.launchTitle}`}
          body={`${en.errors.launchBody}\n${hi.errors.launchBody}`}
        />
      </Screen>
    </ThemeProvider>
  );
}
