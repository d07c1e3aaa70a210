import { HOUR_MS, MINUTE_MS, sumCounts } from '@core';
import * as fc from 'fast-check';

import { createSignedInPhone, flushPromises } from '../../../test/fakes/fakePhone';
import { createMemoryServer } from '../../../test/fakes/memoryServer';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 300);
const TIMEOUT_MS = 30 * MINUTE_MS;

/** Returns each session's count according to the writes that reached `storage`. */
function readPersistedCounts(storage) {
  const values = storage.writes.map(({ value }) => JSON.parse(value));
  const states = values.filter(({ outbox }) => outbox);
  const closedSessions = states.flatMap(({ outbox }) =>
    outbox.flatMap(({ session }) => session ?? []),
  );
  const openSessions = values.filter(
    ({ sequenceNumber }) => sequenceNumber > states.at(-1).lastClosedSequenceNumber,
  );
  return new Map(
    [...openSessions, ...closedSessions].map(({ sessionId, count }) => [sessionId, count]),
  );
}

/** The test's own record of taps minus undos, per session. */
function recordCount(expectedSessions, phone, countChange) {
  const { sessionId } = phone.data.activeSession;
  const count = Math.max(0, (expectedSessions.get(sessionId)?.count ?? 0) + countChange);
  expectedSessions.set(sessionId, { sessionId, phone, count });
}

const STEPS = {
  async addTaps({ phone, expectedSessions }, tapCount) {
    await phone.setForeground(true);
    if (!phone.data.activeSession) phone.account.recorder.startRecording('counter');
    await phone.addTaps(tapCount);
    recordCount(expectedSessions, phone, tapCount);
  },
  undoTap({ phone, expectedSessions }) {
    phone.account.recorder.undoTap();
    if (phone.data.activeSession) recordCount(expectedSessions, phone, -1);
  },
  async killProcess({ phone, expectedSessions }) {
    // Only a phone whose storage has been faulty may lose the taps that it had not persisted.
    if (phone.hasStorageFault) {
      const persistedCounts = readPersistedCounts(phone.storage);
      for (const entry of expectedSessions.values()) {
        if (entry.phone === phone) entry.count = persistedCounts.get(entry.sessionId) ?? 0;
      }
    }
    phone.hasStorageFault = phone.storage.writeMode !== 'succeed';
    await phone.launchApp();
  },
  setWriteMode({ phone }, writeMode) {
    phone.hasStorageFault ||= writeMode !== 'succeed';
    phone.storage.setWriteMode(writeMode);
  },
  enterBackground: ({ phone }) => phone.setForeground(false),
  setOnline: ({ phone }, isOnline) => phone.setOnline(isOnline),
  completeWrite: ({ phone }) => phone.storage.completeWrite(),
  addRequestFault: ({ phone }, fault) => phone.server.faults.push(fault),
  deliverMessage: ({ phone }) => phone.server.deliverNext(),
  advanceTime: (_model, durationMs) => jest.advanceTimersByTime(durationMs),
  moveClock: (_model, hourCount) => jest.setSystemTime(Date.now() + hourCount * HOUR_MS),
  changeTimezone: ({ phone }, timezone) => Object.assign(phone, { timezone }),
};

function createStepArbitrary(weight, name, argument = fc.constant(null)) {
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), phoneIndex: fc.nat(1), argument }),
  };
}

const scheduleArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary(6, 'addTaps', fc.integer({ min: 1, max: 9 })),
    createStepArbitrary(2, 'undoTap'),
    createStepArbitrary(4, 'enterBackground'),
    createStepArbitrary(3, 'killProcess'),
    createStepArbitrary(2, 'setOnline', fc.boolean()),
    createStepArbitrary(3, 'setWriteMode', fc.constantFrom('succeed', 'succeed', 'fail', 'hold')),
    createStepArbitrary(2, 'completeWrite'),
    createStepArbitrary(
      4,
      'addRequestFault',
      fc.constantFrom('unreachable', 'refused', 'lost', 'late', 'slow', 'duplicated'),
    ),
    createStepArbitrary(2, 'deliverMessage'),
    createStepArbitrary(2, 'advanceTime', fc.constantFrom(2_000, 20_000, 11 * MINUTE_MS)),
    createStepArbitrary(1, 'moveClock', fc.integer({ min: -48, max: 48 })),
    createStepArbitrary(
      1,
      'changeTimezone',
      fc.constantFrom('Asia/Kolkata', 'America/Los_Angeles'),
    ),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

/** A phone shows all of its own taps, and at most those of the other phone that the server has. */
function expectDisplayedOnce(phone, expectedSessions) {
  const entries = [...expectedSessions.values()];
  const ownCount = sumCounts(entries.filter((entry) => entry.phone === phone));
  const otherCount = sumCounts(
    entries.filter(
      (entry) => entry.phone !== phone && phone.server.appliedIds.has(entry.sessionId),
    ),
  );
  const { view, activeSession } = phone.data;
  for (const total of [view.lifetimeTotal, sumCounts(Object.values(view.tallies))]) {
    const displayedCount = total + (activeSession?.count ?? 0);
    expect(displayedCount).toBeGreaterThanOrEqual(ownCount);
    expect(displayedCount).toBeLessThanOrEqual(ownCount + otherCount);
  }
}

async function runSchedule(steps) {
  jest.clearAllTimers();
  jest.setSystemTime(new Date('2027-01-08T23:30+05:30'));
  const server = createMemoryServer();
  const phones = [await createSignedInPhone(server), await createSignedInPhone(server)];
  const expectedSessions = new Map();

  for (const { name, phoneIndex, argument } of steps) {
    await STEPS[name]({ phone: phones[phoneIndex], expectedSessions }, argument);
    await flushPromises();
    phones.forEach((phone) => expectDisplayedOnce(phone, expectedSessions));
  }

  server.faults = [];
  for (const phone of [...phones, ...phones]) {
    phone.storage.setWriteMode('succeed');
    await phone.setOnline(true);
    await STEPS.killProcess({ phone, expectedSessions });
    server.deliverAll();
  }
  const expectedTotal = sumCounts([...expectedSessions.values()]);
  expect(server.snapshots.get('meera').lifetimeTotal).toBe(expectedTotal);
  expect(phones.map(({ data }) => data.view.lifetimeTotal)).toEqual([expectedTotal, expectedTotal]);
}

it(
  `counts every persisted tap exactly once in ${SCHEDULE_COUNT} schedules of faults on two phones`,
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      seed: 108,
      numRuns: SCHEDULE_COUNT,
    }),
  TIMEOUT_MS,
);
