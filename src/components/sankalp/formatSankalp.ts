import { convertFromNames, type Sankalp } from '@core';
import type { TFunction } from 'i18next';

export function formatSankalpTarget({ unit, targetCount }: Sankalp, t: TFunction): string {
  return t(`amounts.${unit}`, { count: convertFromNames(targetCount, unit) });
}
