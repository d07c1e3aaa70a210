import {
  isPresetDeityId,
  PRESET_DEITY_IDS,
  PRESET_THEME_KEYS,
  type CustomDeity,
  type PresetDeityId,
} from '@core';
import type { TFunction } from 'i18next';

import { useAccountData } from './useAccount';
import { useText } from './useText';

export interface Deity extends CustomDeity {
  greeting: string;
}

export function getPresetDeity(id: PresetDeityId, t: TFunction): Deity {
  return {
    id,
    name: t(`presets.${id}.name`),
    chantText: t(`presets.${id}.chantText`),
    greeting: t(`presets.${id}.greeting`),
    themeKey: PRESET_THEME_KEYS[id],
  };
}

/** Returns the chosen deity, or the first preset if another phone has removed the chosen one. */
export function useDeity(): Deity {
  const { t } = useText();
  const deityId = useAccountData(({ view }) => view.profile.deityId);
  const customDeity = useAccountData(({ view }) => view.deities.find(({ id }) => id === deityId));
  if (customDeity) {
    return { ...customDeity, greeting: customDeity.chantText };
  }
  return getPresetDeity(isPresetDeityId(deityId) ? deityId : PRESET_DEITY_IDS[0], t);
}
