import { useState } from 'react';

export interface SheetState {
  isVisible: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

export function useSheet(): SheetState {
  const [isVisible, setIsVisible] = useState(false);
  return { isVisible, openSheet: () => setIsVisible(true), closeSheet: () => setIsVisible(false) };
}
