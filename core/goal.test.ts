import { addGoalToHistory, getCurrentGoal, getGoalOnDate, goalSchema, isGoalMet } from './goal';

it.each([
  ['names', 100, 99, 0, false],
  ['names', 100, 100, 0, true],
  ['malas', 2, 215, 0, false],
  ['malas', 2, 216, 0, true],
  ['minutes', 2, 5_000, 1, false],
  ['minutes', 2, 0, 2, true],
  ['none', 0, 5_000, 60, false],
])(
  'judges a %s goal of %i at %i names and %i minutes as %s',
  (type, target, count, minutes, expected) => {
    expect(isGoalMet({ type, target }, { count, minutes })).toBe(expected);
  },
);

it.each([
  ['names', 100_000],
  ['malas', 500],
  ['minutes', 600],
])('limits a %s goal to 1 through %i', (type, maxTarget) => {
  const results = [0, 1, maxTarget, maxTarget + 1].map(
    (target) => goalSchema.safeParse({ type, target }).success,
  );
  expect(results).toEqual([false, true, true, false]);
});

function createHistory(days) {
  return days
    .map((day) => ({ goal: { type: 'names', target: day }, date: `2027-01-${day}` }))
    .reduce(addGoalToHistory, []);
}

it('knows the goal of 7 days ago after a change on every day', () => {
  const history = createHistory([10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
  expect(getGoalOnDate(history, '2027-01-13').target).toBe(13);
});

it('replaces a goal that was saved while the clock was ahead', () => {
  expect(getCurrentGoal(createHistory([20, 10])).target).toBe(10);
});
