import { calculateStreaks, MINUTE_MS } from '@core';

import { WRITE_RETRY_DELAY_MS } from '@/services/storage/storageWriter';

import { getLiveAmount } from './accountStore';
import { saveGoal } from './practiceActions';
import { createSignedInPhone, flushPromises } from '../../../test/fakes/fakePhone';

let phone;
let recorder;

beforeEach(async () => {
  phone = await createSignedInPhone();
  recorder = phone.account.recorder;
});

function getCountsByDate() {
  const tallies = Object.values(phone.data.view.tallies).filter(({ count }) => count > 0);
  return Object.fromEntries(tallies.map(({ date, count }) => [date, count]));
}

function getFigures() {
  const { today } = phone.stores.environment.getState();
  const { lifetimeTotal, chantDateRanges } = phone.data.view;
  return {
    today: getLiveAmount(phone.data, today, 'count'),
    lifetime: lifetimeTotal,
    streak: calculateStreaks(chantDateRanges, today).currentStreak,
  };
}

async function chantSessionAt(instant, tapCount) {
  jest.setSystemTime(new Date(instant));
  await phone.chantSession(tapCount);
}

describe('undo', () => {
  it('of the only tap of the day restores today, lifetime and streak', async () => {
    const stopRecording = recorder.startRecording('counter');
    await phone.addTaps(1);
    jest.advanceTimersByTime(5_000);
    recorder.undoTap();
    stopRecording();
    expect(getFigures()).toEqual({ today: 0, lifetime: 0, streak: 0 });
  });

  it('does not reach into an earlier session', async () => {
    await phone.chantSession(5);
    recorder.startRecording('counter');
    recorder.undoTap();
    expect(getFigures().today).toBe(5);
  });
});

describe('time', () => {
  it('adds three 40-second sessions up to a 2-minute goal', () => {
    saveGoal(phone.account, { type: 'minutes', target: 2 });
    for (let index = 0; index < 3; index += 1) {
      const stopRecording = recorder.startRecording('counter');
      jest.advanceTimersByTime(40_000);
      stopRecording();
    }
    expect(phone.data.view.tallies['2027-01-08']).toMatchObject({ minutes: 2, goalMet: true });
  });

  it('does not accrue in the background', async () => {
    const stopRecording = recorder.startRecording('counter');
    jest.advanceTimersByTime(MINUTE_MS);
    await phone.setForeground(false);
    jest.advanceTimersByTime(30 * MINUTE_MS);
    await phone.setForeground(true);
    stopRecording();
    expect(phone.data.view.tallies['2027-01-08'].seconds).toBe(60);
  });

  it('closes a 10-minute-old session before the next tap, which stays undoable', async () => {
    recorder.startRecording('counter');
    await phone.addTaps(7);
    jest.advanceTimersByTime(10 * MINUTE_MS);
    await phone.addTaps(1);
    expect([phone.data.state.snapshot.lifetimeTotal, phone.data.activeSession.count]).toEqual([
      7, 1,
    ]);
  });
});

describe('dates', () => {
  it('starts today at 0 after a night in the background', async () => {
    recorder.startRecording('counter');
    await phone.addTaps(108);
    await phone.setForeground(false);
    jest.setSystemTime(new Date('2027-01-09T05:00+05:30'));
    await phone.setForeground(true);
    expect(getFigures()).toMatchObject({ today: 0, lifetime: 108 });
  });

  it('splits a session at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59+05:30'));
    const stopRecording = recorder.startRecording('counter');
    await phone.addTaps(60);
    jest.setSystemTime(new Date('2027-01-09T00:00+05:30'));
    await phone.addTaps(48);
    stopRecording();
    expect(getCountsByDate()).toEqual({ '2027-01-08': 60, '2027-01-09': 48 });
    expect(getFigures().streak).toBe(2);
  });

  it('continues a streak from Monday 06:00 to Tuesday 22:00', async () => {
    for (const day of ['09', '10', '11']) await chantSessionAt(`2027-01-${day}T06:00+05:30`, 1);
    jest.setSystemTime(new Date('2027-01-12T22:00+05:30'));
    await phone.launchApp();
    expect(getFigures().streak).toBe(3);
    await phone.chantSession(1);
    expect(getFigures().streak).toBe(4);
  });

  it('puts both occurrences of a repeated hour in one tally', async () => {
    phone.timezone = 'America/New_York';
    await chantSessionAt('2026-11-01T01:30-04:00', 10);
    await chantSessionAt('2026-11-01T01:30-05:00', 10);
    expect(getCountsByDate()).toEqual({ '2026-11-01': 20 });
  });

  it('dates the next tap in the new time zone', async () => {
    await chantSessionAt('2027-01-10T00:30Z', 1);
    phone.timezone = 'America/Los_Angeles';
    await phone.chantSession(2);
    expect(getCountsByDate()).toEqual({ '2027-01-10': 1, '2027-01-09': 2 });
  });

  it("keeps yesterday's goal met when the goal is raised today", async () => {
    saveGoal(phone.account, { type: 'names', target: 10 });
    await phone.chantSession(10);
    await chantSessionAt('2027-01-09T06:00+05:30', 10);
    saveGoal(phone.account, { type: 'names', target: 20 });
    expect(phone.data.view.tallies).toMatchObject({
      '2027-01-08': { goalMet: true },
      '2027-01-09': { goalMet: false },
    });
  });

  it('loses nothing to a clock that was 10 days ahead', async () => {
    for (const day of ['18', '08', '09']) await chantSessionAt(`2027-01-${day}T06:00+05:30`, 1);
    expect(getFigures()).toMatchObject({ streak: 2, lifetime: 3 });
  });
});

describe('storage', () => {
  it('gets one write of at most 256 bytes per tap', async () => {
    recorder.startRecording('counter');
    phone.storage.writes.length = 0;
    await phone.addTaps(1);
    const [{ key, value }, ...otherWrites] = phone.storage.writes;
    expect(otherWrites).toEqual([]);
    expect(Buffer.byteLength(key + value)).toBeLessThanOrEqual(256);
  });

  it('restores the taps of a killed process while offline, and syncs them once', async () => {
    await phone.setOnline(false);
    recorder.startRecording('counter');
    await phone.addTaps(57);
    await phone.launchApp();
    expect(getFigures().today).toBe(57);
    await phone.setOnline(true);
    await phone.launchApp();
    expect(phone.server.sentChanges).toMatchObject([{ session: { count: 57 } }]);
  });

  it('ignores a stored active session that was already closed', async () => {
    await phone.setOnline(false);
    await phone.chantSession(57);
    await phone.launchApp();
    expect(JSON.parse(phone.storage.values.get('activeSession:meera')).count).toBe(57);
    expect(getFigures().today).toBe(57);
  });

  it('does not overwrite the stored session until its closure is saved', async () => {
    recorder.startRecording('counter');
    await phone.addTaps(57);
    const { setItem } = phone.storage;
    phone.storage.setItem = (key, value) =>
      key.startsWith('accountState') ? Promise.reject(new Error('full')) : setItem(key, value);
    recorder.startRecording('counter');
    await phone.addTaps(1);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    await phone.launchApp();
    expect(getFigures().today).toBe(57);
  });

  it('retries a failed write', async () => {
    recorder.startRecording('counter');
    phone.storage.setWriteMode('fail');
    await phone.addTaps(3);
    phone.storage.setWriteMode('succeed');
    jest.advanceTimersByTime(WRITE_RETRY_DELAY_MS);
    await flushPromises();
    await phone.launchApp();
    expect(getFigures().today).toBe(3);
  });
});

it('keeps recording for a screen that opened before the previous one stopped', () => {
  const stopAltar = recorder.startRecording('altar');
  recorder.startRecording('counter');
  stopAltar();
  expect(recorder.addTap()).toBe(true);
});
