import { z } from 'zod';

import { countDaysBetween, localDateSchema, type LocalDate } from './dates';
import { idSchema } from './ids';

export const sankalpSchema = z.object({
  id: idSchema,
  /** The unit that the vow was taken in. */
  unit: z.enum(['names', 'malas']),
  /** The vowed total in names, whatever the unit. */
  targetCount: z.int().min(1),
  startDate: localDateSchema,
  endDate: localDateSchema.nullable(),
  completedDate: localDateSchema.nullable(),
  /** 1 for a user's first vow. Orders vows without relying on the device clock. */
  sequenceNumber: z.int().min(1),
});
export type Sankalp = z.infer<typeof sankalpSchema>;

/** Returns the most recently taken vow, the only one that can be active. */
export function getLatestSankalp(sankalps: Sankalp[]): Sankalp | undefined {
  return [...sankalps]
    .sort((a, b) => a.sequenceNumber - b.sequenceNumber || a.id.localeCompare(b.id))
    .at(-1);
}

/** Returns the names a day that complete `count` from `today` to `endDate`, both included. */
export function getRequiredDailyCount(count: number, today: LocalDate, endDate: LocalDate): number {
  return Math.ceil(count / (countDaysBetween(today, endDate) + 1));
}
