import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ActiveSession } from '@/stores/account/activeSession';
import { startChanting, type ChantController, type Milestone } from '@/stores/chantController';

import { useAccount } from './useAccount';
import { useAppStores } from './useAppStores';

export const CELEBRATION_DURATION_MS = 2_500;

interface Chanting {
  handleTouch: ChantController['handleTouch'];
  /** Set for the duration of its celebration. */
  milestone: Milestone | null;
}

/** Records a session while the calling screen is focused. */
export function useChanting(mode: ActiveSession['mode']): Chanting {
  const account = useAccount();
  const { device } = useAppStores();
  const controllerRef = useRef<ChantController>(null);
  const [milestone, setMilestone] = useState<Milestone | null>(null);

  useFocusEffect(
    useCallback(() => {
      const controller = startChanting({ account, device, mode, onMilestone: setMilestone });
      controllerRef.current = controller;
      return () => {
        controllerRef.current = null;
        controller.stopChanting();
      };
    }, [account, device, mode]),
  );

  useEffect(() => {
    if (milestone) {
      const timer = setTimeout(() => setMilestone(null), CELEBRATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [milestone]);

  const handleTouch = useCallback(
    (timestamp: number) => controllerRef.current?.handleTouch(timestamp) ?? false,
    [],
  );
  return { handleTouch, milestone };
}
