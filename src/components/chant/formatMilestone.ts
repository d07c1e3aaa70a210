import type { TFunction } from 'i18next';

import type { Milestone } from '@/stores/chantController';

/** Returns one line for a completed mala and one for a reached goal. */
export function formatMilestone({ malaCount, isGoalReached }: Milestone, t: TFunction): string {
  const malaLines = malaCount === null ? [] : [t('chant.malasOffered', { count: malaCount })];
  const goalLines = isGoalReached ? [t('chant.goalReached')] : [];
  return [...malaLines, ...goalLines].join('\n');
}
