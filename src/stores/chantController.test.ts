import { MINUTE_MS } from '@core';

import { saveGoal } from './account/practiceActions';
import { startChanting } from './chantController';
import { createSignedInPhone } from '../../test/fakes/fakePhone';

let phone;
let controller;
let milestones;

beforeEach(async () => {
  phone = await createSignedInPhone();
  milestones = [];
  controller = startChanting({
    account: phone.account,
    device: phone.stores.device,
    mode: 'counter',
    onMilestone: (milestone) => milestones.push(milestone),
  });
});

function touchScreen(touchCount, intervalMs = 125) {
  for (let index = 0; index < touchCount; index += 1) {
    controller.handleTouch(performance.now());
    jest.advanceTimersByTime(intervalMs);
  }
}

function countHaptics(name) {
  return phone.output.haptics.filter((haptic) => haptic === name).length;
}

it('counts 216 taps at 8 per second through both celebrations', () => {
  touchScreen(216);
  expect(phone.data.activeSession.count).toBe(216);
});

it('plays 214 light and 2 strong haptics for 216 taps', () => {
  touchScreen(216);
  expect([countHaptics('tap'), countHaptics('mala')]).toEqual([214, 2]);
});

it('gives no feedback for a touch beyond the rate limit', () => {
  touchScreen(100, 5);
  expect(phone.output.haptics).toHaveLength(20);
});

it('celebrates a mala once when its last tap is undone and repeated', () => {
  touchScreen(108);
  phone.account.recorder.undoTap();
  touchScreen(1);
  expect(phone.data.activeSession.count).toBe(108);
  expect(milestones).toEqual([{ malaCount: 1, isGoalReached: false }]);
});

it('continues a mala across sessions', async () => {
  touchScreen(100);
  await phone.setForeground(false);
  await phone.setForeground(true);
  touchScreen(8);
  expect(milestones).toHaveLength(1);
});

it('plays the goal pattern in place of the mala pattern that meets the goal', () => {
  saveGoal(phone.account, { type: 'malas', target: 2 });
  touchScreen(216);
  expect(phone.output.haptics.filter((haptic) => haptic !== 'tap')).toEqual(['mala', 'goal']);
});

it('keeps counting past the goal without celebrating it again', () => {
  saveGoal(phone.account, { type: 'names', target: 5 });
  touchScreen(9);
  expect([phone.data.activeSession.count, milestones.length]).toEqual([9, 1]);
});

it('reaches a minutes goal without a tap', () => {
  saveGoal(phone.account, { type: 'minutes', target: 1 });
  jest.advanceTimersByTime(MINUTE_MS);
  expect(milestones).toEqual([{ malaCount: null, isGoalReached: true }]);
});

it('is silent by default', () => {
  touchScreen(108);
  expect(phone.output.sounds).toEqual([]);
});

it('plays a tick per tap and the bell on the mala when both are on', () => {
  phone.stores.device.setState({ isTapSoundEnabled: true, isMalaBellEnabled: true });
  touchScreen(108);
  expect(phone.output.sounds).toEqual([...Array(107).fill('tick'), 'bell']);
});

it('still marks a mala when tap haptics are off', () => {
  phone.stores.device.setState({ isTapHapticEnabled: false });
  touchScreen(108);
  expect(phone.output.haptics).toEqual(['mala']);
});

describe('the screen', () => {
  it.each([
    [9, true],
    [10, false],
  ])('after %i idle minutes is kept awake: %s', (minuteCount, expected) => {
    jest.advanceTimersByTime(minuteCount * MINUTE_MS);
    expect(phone.isKeptAwake).toBe(expected);
  });

  it('is kept awake again after a tap', () => {
    jest.advanceTimersByTime(11 * MINUTE_MS);
    touchScreen(1, 1_000);
    expect(phone.isKeptAwake).toBe(true);
  });

  it('is kept awake while a minutes goal is unmet', () => {
    saveGoal(phone.account, { type: 'minutes', target: 30 });
    jest.advanceTimersByTime(29 * MINUTE_MS);
    expect(phone.isKeptAwake).toBe(true);
  });

  it('may sleep after the session ends', () => {
    controller.stopChanting();
    expect(phone.isKeptAwake).toBe(false);
  });
});
