import { ISO_WEEKDAYS } from '@core';

import { planTriggers } from './planTriggers';

const FRIDAY = 5;

function planReminders(reminders, options) {
  return planTriggers({
    reminders: reminders.map((reminder) => ({
      enabled: true,
      weekdays: ISO_WEEKDAYS,
      ...reminder,
    })),
    shouldSkipToday: false,
    now: Date.now(),
    timezone: 'Asia/Kolkata',
    ...options,
  });
}

it('plans one weekly trigger per selected weekday', () => {
  expect(planReminders([{ time: '05:30', weekdays: [1, 4] }])).toMatchObject([
    { kind: 'weekly', isoWeekday: 1, hour: 5, minute: 30 },
    { kind: 'weekly', isoWeekday: 4, hour: 5, minute: 30 },
  ]);
});

it('plans nothing for a reminder that is switched off', () => {
  expect(planReminders([{ time: '05:30', enabled: false }])).toEqual([]);
});

it('plans two reminders at the same time once', () => {
  expect(planReminders([{ time: '05:30' }, { time: '05:30' }])).toHaveLength(7);
});

describe('when today is skipped', () => {
  const options = { shouldSkipToday: true };

  it('replaces a remaining reminder with the same time on the next four weeks', () => {
    const expected = ['01-15', '01-22', '01-29', '02-05'].map((day) =>
      Date.parse(`2027-${day}T19:00+05:30`),
    );
    expect(
      planReminders([{ time: '19:00', weekdays: [FRIDAY] }], options).map(({ firesAt }) => firesAt),
    ).toEqual(expected);
  });

  it('keeps the weekly trigger of a reminder whose time has passed', () => {
    expect(planReminders([{ time: '05:30', weekdays: [FRIDAY] }], options)).toMatchObject([
      { kind: 'weekly' },
    ]);
  });

  it('keeps the weekly triggers of other weekdays', () => {
    const triggers = planReminders([{ time: '19:00' }], options).filter(
      ({ kind }) => kind === 'weekly',
    );
    expect(triggers.map(({ isoWeekday }) => isoWeekday)).toEqual([1, 2, 3, 4, 6, 7]);
  });

  it('plans 50 triggers for five daily reminders, within the iOS limit of 64', () => {
    const reminders = ['07:00', '09:00', '12:00', '18:00', '21:00'].map((time) => ({ time }));
    expect(planReminders(reminders, options)).toHaveLength(50);
  });

  it.each([
    ['01:30', '2027-03-14T01:30-05:00'],
    ['06:00', '2027-03-14T06:00-04:00'],
  ])('keeps %s on the day that daylight saving starts', (time, expected) => {
    const now = Date.parse('2027-03-07T00:10-05:00');
    const [trigger] = planReminders([{ time, weekdays: [7] }], {
      ...options,
      now,
      timezone: 'America/New_York',
    });
    expect(trigger.firesAt).toBe(Date.parse(expected));
  });
});
