import { localDateSchema } from '@core';
import { z } from 'zod';

export const groupSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  inviteCode: z.string(),
  memberCount: z.int(),
  /** The user's local date when `othersCount` was read. */
  date: localDateSchema,
  /** The sum of the other members' rows. The user's own count is added from the phone. */
  othersCount: z.int(),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  count: z.int(),
  dayEndsAt: z.number(),
});
export type Member = z.infer<typeof memberSchema>;

export const groupDetailSchema = z.object({
  id: z.string(),
  name: z.string(),
  adminId: z.string(),
  inviteCode: z.string(),
  totalAllTime: z.int(),
  /** In order of joining. */
  members: z.array(memberSchema),
  days: z.array(z.object({ date: localDateSchema, total: z.int(), cheers: z.int() })),
  /** The user's local date that `hasCheered` and `nudgedIds` refer to. */
  date: localDateSchema,
  hasCheered: z.boolean(),
  nudgedIds: z.array(z.string()),
});
export type GroupDetail = z.infer<typeof groupDetailSchema>;

export const GROUP_HISTORY_DAYS = 7;

export interface ReceivedNudge {
  fromId: string;
  fromName: string;
  sentAt: number;
}
