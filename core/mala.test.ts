import { getMalaNumber, getMalaPosition, splitIntoMalas } from './mala';

it.each([
  [0, 0],
  [1, 1],
  [107, 107],
  [108, 108],
  [109, 1],
  [216, 108],
])('puts count %i at bead position %i', (count, expected) => {
  expect(getMalaPosition(count)).toBe(expected);
});

it.each([
  [0, 1],
  [108, 1],
  [109, 2],
])('puts count %i in mala %i', (count, expected) => {
  expect(getMalaNumber(count)).toBe(expected);
});

it('splits a count into completed malas and a remainder', () => {
  expect(splitIntoMalas(803)).toEqual({ malaCount: 7, remainder: 47 });
});
