import { z } from 'zod';

import { idSchema } from './ids';

export const reminderSchema = z.object({
  id: idSchema,
  /** `HH:mm` in the device's time zone. */
  time: z.iso.time({ precision: -1 }),
  /** ISO weekdays: 1 for Monday to 7 for Sunday. */
  weekdays: z.array(z.int().min(1).max(7)),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** Splits an `HH:mm` time. */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}
