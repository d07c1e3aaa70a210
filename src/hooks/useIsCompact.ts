import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 700;

/** Returns true on a short screen, where artwork and rings shrink. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height <= COMPACT_MAX_HEIGHT;
}
