import { MALA_SIZE } from '@core';

import { seedAccount, type AccountSeed } from './seedAccount';
import { seedGroup, seedGroupHistory, type SeededGroup } from './seedGroup';
import type { ServerContext } from '../../functions/src/platform/context';

const MALA_VARIATIONS = [0, 0, 1, -4, 0, 3, 0, 0, -2, 0, 5, -6, 0];
const DAYS_BETWEEN_GAPS = 21;

/** Returns a plausible history of `dayCount` days that ends with `todayCount`. */
export function createDailyCounts(
  dayCount: number,
  usualMalaCount: number,
  todayCount: number,
): number[] {
  return Array.from({ length: dayCount }, (_, age) => {
    if (age === 0) {
      return todayCount;
    }
    const malaCount = usualMalaCount + (MALA_VARIATIONS[age % MALA_VARIATIONS.length] ?? 0);
    return age % (2 * DAYS_BETWEEN_GAPS) === DAYS_BETWEEN_GAPS
      ? 0
      : Math.max(0, malaCount) * MALA_SIZE;
  }).reverse();
}

const ADMIN: AccountSeed = {
  displayName: 'Meera',
  goal: { type: 'malas', target: 11 },
  dailyCounts: createDailyCounts(150, 11, 803),
};

const RELATIVES: AccountSeed[] = [
  {
    displayName: 'Dadi',
    deityId: 'ram',
    language: 'hi',
    dailyCounts: createDailyCounts(20, 20, 2_160),
    leaderboardOptIn: true,
  },
  {
    displayName: 'Papa',
    deityId: 'samb-sadashiv',
    dailyCounts: createDailyCounts(14, 12, 1_296),
    leaderboardOptIn: true,
  },
  {
    displayName: 'Anjali',
    deityId: 'krishna',
    dailyCounts: createDailyCounts(10, 6, 648),
    leaderboardOptIn: true,
  },
  { displayName: 'Rohan', deityId: 'ram', dailyCounts: createDailyCounts(5, 2, 0) },
];

/** Seeds five demo accounts in one group. `adjustSeed` can override each account's seed. */
export async function seedFamily(
  context: ServerContext,
  adjustSeed: (seed: AccountSeed) => AccountSeed,
): Promise<SeededGroup & { userIds: string[] }> {
  const userIds = await Promise.all([
    seedAccount(context, adjustSeed(ADMIN)),
    ...RELATIVES.map((seed) => seedAccount(context, adjustSeed(seed))),
  ]);
  const group = await seedGroup(context, userIds);
  await seedGroupHistory(context, group.groupId, userIds, 7);
  return { ...group, userIds };
}
