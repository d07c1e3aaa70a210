import { parseInviteCode, parsePartialInviteCode } from './inviteCode';

it.each([
  'abcd-2345',
  ' ABCD 2345\n',
  'ABCD–२३४५',
  '*ABCD-2345*',
  'https://links.example.com/join/abcd2345?from=chat',
  'Join SATSANGS with this code: ABCD-2345.',
  'ऐप में यह कोड लिखें: ABCD-2345',
])('finds the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

it.each(['', 'ABCD234', 'ABCD23456', 'See you at satsang tomorrow'])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

it('keeps the characters of a partly typed code', () => {
  expect(parsePartialInviteCode('abcd-2')).toBe('ABCD2');
});
