import { impactAsync } from 'expo-haptics';

import { createDeviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

/** Returns each impact as `style@milliseconds`. */
function recordImpacts(playHaptics) {
  const impacts = [];
  const startedAt = Date.now();
  impactAsync.mockImplementation((style) => impacts.push(`${style}@${Date.now() - startedAt}`));
  playHaptics(createDeviceHaptics());
  jest.runAllTimers();
  return impacts.join(' ');
}

it('plays one light impact for a tap', () => {
  expect(recordImpacts((haptics) => haptics.playTap())).toBe('light@0');
});

it('plays one continuous heavy burst for a mala', () => {
  expect(recordImpacts((haptics) => haptics.playMala())).toBe(
    'heavy@0 heavy@70 heavy@140 heavy@210 heavy@280',
  );
});

it('plays three separate heavy bursts for the goal', () => {
  expect(recordImpacts((haptics) => haptics.playGoal())).toBe(
    'heavy@0 heavy@70 heavy@140 heavy@420 heavy@490 heavy@560 heavy@840 heavy@910 heavy@980',
  );
});

it.each([
  [125, false],
  [350, true],
])('plays a tap %i ms into a mala pattern: %s', (delayMs, expected) => {
  const impacts = recordImpacts((haptics) => {
    haptics.playMala();
    jest.advanceTimersByTime(delayMs);
    haptics.playTap();
  });
  expect(impacts.includes('light')).toBe(expected);
});
