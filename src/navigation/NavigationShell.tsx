import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { ToastProvider } from 'react-native-toast-notifications';

import { Toast } from '@/components/app/Toast';
import { useTheme } from '@/hooks/useTheme';

/** Clears a tab bar and the pinned button above it. */
const TOAST_OFFSET = 168;

function createQueryClient(): QueryClient {
  // Requests fail at once while offline, and screens offer their own Retry.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** The providers of one navigator. Each sign-in mounts a new shell, so no cache outlives its user. */
export function NavigationShell({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const [queryClient] = useState(createQueryClient);
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { accent, background, text, border } = colors;
    return {
      ...base,
      colors: { ...base.colors, primary: accent, card: background, background, text, border },
    };
  }, [colors, isDark]);

  return (
    <QueryClientProvider client={queryClient}>
      <ToastProvider
        duration={4_000}
        offsetBottom={TOAST_OFFSET}
        renderToast={({ message }) => <Toast message={message} />}
      >
        <StatusBar style="auto" />
        <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>
      </ToastProvider>
    </QueryClientProvider>
  );
}
