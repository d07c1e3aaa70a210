import { HOUR_MS } from '@core';

export function createMember(displayName, count) {
  return { id: displayName.toLowerCase(), displayName, count, dayEndsAt: Date.now() + HOUR_MS };
}

export function createGroupDetail(overrides) {
  return {
    id: 'family',
    name: 'Sharma Parivar',
    adminId: 'meera',
    inviteCode: 'ABCD2345',
    totalAllTime: 0,
    members: [],
    days: [],
    date: '2027-01-08',
    hasCheered: false,
    nudgedIds: [],
    ...overrides,
  };
}
