import { calculateGroupFigures } from './groupFigures';
import { createGroupDetail, createMember } from '../../../test/fakes/groupDetail';

function calculateFigures(groupOverrides, ownCount = 0) {
  return calculateGroupFigures(createGroupDetail(groupOverrides), {
    userId: 'meera',
    ownCount,
    today: '2027-01-08',
    now: Date.now(),
  });
}

it('sorts rows by count', () => {
  const { rows } = calculateFigures({
    members: [createMember('Meera', 5), createMember('Dadi', 9)],
  });
  expect(rows.map(({ id }) => id)).toEqual(['dadi', 'meera']);
});

it('shows 0 for a member whose own day has ended', () => {
  const members = [{ ...createMember('Dadi', 108), dayEndsAt: Date.now() }];
  expect(calculateFigures({ members }).todayTotal).toBe(0);
});

it('adds only the unsynced part of the own count to the totals', () => {
  const figures = calculateFigures(
    { totalAllTime: 1_000, members: [createMember('Meera', 100)] },
    150,
  );
  expect(figures).toMatchObject({ todayTotal: 150, allTimeTotal: 1_050 });
});

it("ignores yesterday's cheer and nudges in cached data", () => {
  const figures = calculateFigures({
    date: '2027-01-07',
    hasCheered: true,
    nudgedIds: ['dadi'],
    members: [createMember('Dadi', 0)],
  });
  expect(figures).toMatchObject({ hasCheered: false, rows: [{ isNudged: false }] });
});
