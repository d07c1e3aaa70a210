import { displayNameSchema, emailSchema } from './profile';
import { parseNonNegativeInteger, takeGraphemes, takeOpeningWords } from './text';

it.each([
  ['1,008', 1_008],
  [' 108 ', 108],
  ['१०८', 108],
  ['1,25,000', 125_000],
  ['125,000', 125_000],
  ['1 008', 1_008],
  ['1\u202F008', 1_008],
  ['\u200E१,००८\n', 1_008],
  ['１０８', 108],
  ['0', 0],
])('parses %j as %i', (text, expected) => {
  expect(parseNonNegativeInteger(text)).toBe(expected);
});

it.each(['', '1.5', '1,5', '1.008', '-3', '1e3', '0x10', '10 8', 'ten', '9'.repeat(20)])(
  'does not parse %j as an integer',
  (text) => {
    expect(parseNonNegativeInteger(text)).toBeNull();
  },
);

it('keeps a conjunct together as one grapheme', () => {
  expect(takeGraphemes('श्रीमती शर्मा', 1)).toBe('श्री');
});

it('counts the length of a name in graphemes', () => {
  const results = [40, 41].map(
    (length) => displayNameSchema.safeParse('श्री'.repeat(length)).success,
  );
  expect(results).toEqual([true, false]);
});

it.each(['', '   ', '\u200B', '\u200D \n'])('refuses the name %j as empty', (name) => {
  expect(displayNameSchema.safeParse(name).error.issues[0].message).toBe('text-empty');
});

it('refuses one grapheme with hundreds of combining marks', () => {
  expect(displayNameSchema.safeParse(`x${'\u0301'.repeat(500)}`).success).toBe(false);
});

it('collapses the whitespace of a pasted name', () => {
  expect(displayNameSchema.parse(' Meera \n\t Sharma ')).toBe('Meera Sharma');
});

it('normalizes the case and spacing of an e-mail address', () => {
  expect(emailSchema.parse(' Meera@Example.com ')).toBe('meera@example.com');
});

it.each([
  ['Om Namah Shivaya', 'Om Namah Shivaya'],
  ['Om Namo Bhagavate Vasudevaya', 'Om Namo'],
  ['A'.repeat(30), 'A'.repeat(16)],
])('shortens %j to its opening words', (text, expected) => {
  expect(takeOpeningWords(text, 16)).toBe(expected);
});
