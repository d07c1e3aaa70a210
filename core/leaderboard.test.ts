import { rankEntries } from './leaderboard';

it('gives equal totals the same rank and skips the next', () => {
  const entries = [900, 500, 500, 100].map((lifetimeTotal) => ({ lifetimeTotal }));
  expect(rankEntries(entries).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
});
