import { useIsFocused } from '@react-navigation/native';

import { useEnvironment } from './useAppStores';

/** Returns whether the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useEnvironment('isForeground');
  return isFocused && isForeground;
}
