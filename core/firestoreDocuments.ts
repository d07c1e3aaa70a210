import type { LocalDate } from './dates';
import type { CustomDeity } from './deity';
import type { DatedGoal, Goal } from './goal';
import type { Profile } from './profile';
import type { Sankalp } from './sankalp';
import type { ManualEntry, Session } from './session';
import type { DateRange, Streaks } from './streak';
import type { Tally } from './tally';

/** The part of `Timestamp` that the client SDK and the Admin SDK share. */
export interface FirestoreTimestamp {
  readonly seconds: number;
  readonly nanoseconds: number;
  toMillis(): number;
}

export interface UserDocument extends Profile, Streaks {
  lifetimeTotal: number;
  lastChantDate: LocalDate | null;
  chantDateRanges: DateRange[];
  groupIds: string[];
  pushToken: string | null;
  createdAt: FirestoreTimestamp;
  deletionStartedAt?: FirestoreTimestamp;
}

export interface DeityDocument extends CustomDeity {
  ownerId: string;
}

export interface SankalpDocument extends Sankalp {
  ownerId: string;
}

export interface GoalDocument extends Goal {
  userId: string;
  /** Recent goals in date order. The last one is the current goal. */
  history: DatedGoal[];
  /** The most recent `saveGoal` request ids, so that a repeated request is applied once. */
  appliedRequestIds: string[];
  updatedAt: FirestoreTimestamp;
}

export interface CreditedManualEntry extends ManualEntry {
  /** The groups whose totals include this entry, so that removal reverses exactly those. */
  creditedGroupIds: string[];
}

export interface TallyDocument extends Tally {
  userId: string;
  manualEntries: CreditedManualEntry[];
  /** How much of `count` each group's totals include, so that rejoining adds nothing twice. */
  creditedCountByGroupId: Record<string, number>;
  /** A server timestamp. Phones use it as a cursor to read only the tallies that changed. */
  updatedAt: FirestoreTimestamp;
}

export interface SessionDocument extends Pick<Session, 'date' | 'mode' | 'count' | 'minutes'> {
  userId: string;
  startedAt: FirestoreTimestamp;
  endedAt: FirestoreTimestamp;
  /** Set on a removed manual session. The document stays so that a late retry adds nothing. */
  removedAt?: FirestoreTimestamp;
}

export interface GroupDocument {
  name: string;
  adminId: string;
  inviteCode: string;
  /** In order of joining. */
  memberIds: string[];
  totalAllTime: number;
  createdAt: FirestoreTimestamp;
}

export interface MemberDocument {
  displayName: string;
  /** The count of the member's own local day, valid until `dayEndsAt`. */
  count: number;
  dayEndsAt: FirestoreTimestamp;
  joinedAt: FirestoreTimestamp;
}

export interface GroupDailyDocument {
  groupId: string;
  date: LocalDate;
  total: number;
  cheers: number;
}

/** Records that a member has cheered on `date`. Only that member can read it. */
export interface CheerDocument {
  groupId: string;
  userId: string;
  date: LocalDate;
}

export interface NudgeDocument {
  groupId: string;
  fromId: string;
  fromName: string;
  toId: string;
  /** The sender's local date. */
  date: LocalDate;
  sentAt: FirestoreTimestamp;
}

export interface LeaderboardEntryDocument {
  userId: string;
  displayName: string;
  lifetimeTotal: number;
}
