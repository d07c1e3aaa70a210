import type { LocalDate } from './dates';

export const COLLECTIONS = {
  users: 'users',
  deities: 'deities',
  goals: 'goals',
  dailyTallies: 'dailyTallies',
  sessions: 'sessions',
  sankalps: 'sankalps',
  groups: 'groups',
  /** A subcollection of each group. */
  members: 'members',
  groupDaily: 'groupDaily',
  cheers: 'cheers',
  nudges: 'nudges',
  leaderboard: 'leaderboard',
  linkTokens: 'linkTokens',
  rateLimits: 'rateLimits',
} as const;

export function getUserPath(userId: string): string {
  return `${COLLECTIONS.users}/${userId}`;
}

export function getDeityPath(deityId: string): string {
  return `${COLLECTIONS.deities}/${deityId}`;
}

export function getGoalPath(userId: string): string {
  return `${COLLECTIONS.goals}/${userId}`;
}

export function getTallyPath(userId: string, date: LocalDate): string {
  return `${COLLECTIONS.dailyTallies}/${userId}_${date}`;
}

export function getSessionPath(userId: string, sessionId: string): string {
  return `${COLLECTIONS.sessions}/${userId}_${sessionId}`;
}

export function getSankalpPath(sankalpId: string): string {
  return `${COLLECTIONS.sankalps}/${sankalpId}`;
}

export function getGroupPath(groupId: string): string {
  return `${COLLECTIONS.groups}/${groupId}`;
}

export function getMembersPath(groupId: string): string {
  return `${getGroupPath(groupId)}/${COLLECTIONS.members}`;
}

export function getMemberPath(groupId: string, userId: string): string {
  return `${getMembersPath(groupId)}/${userId}`;
}

export function getGroupDailyPath(groupId: string, date: LocalDate): string {
  return `${COLLECTIONS.groupDaily}/${groupId}_${date}`;
}

export function getCheerPath(groupId: string, userId: string, date: LocalDate): string {
  return `${COLLECTIONS.cheers}/${groupId}_${userId}_${date}`;
}

export function getNudgePath(fromId: string, toId: string, date: LocalDate): string {
  return `${COLLECTIONS.nudges}/${fromId}_${toId}_${date}`;
}

export function getLeaderboardEntryPath(userId: string): string {
  return `${COLLECTIONS.leaderboard}/${userId}`;
}
