import { parseSignInToken } from './links';

const TOKEN = 'ab12'.repeat(16);

it.each([
  ['an https link', `https://links.example.com/sign-in/${TOKEN}`],
  ['an app link', `sumiran://sign-in/${TOKEN}`],
  [
    'a line-wrapped mail',
    `Open <https://links.example.com/sign-in/${TOKEN.slice(0, 30)}\r\n${TOKEN.slice(30)}> today`,
  ],
])('finds the token in %s', (_description, text) => {
  expect(parseSignInToken(text)).toBe(TOKEN);
});

it('finds no token in a truncated link', () => {
  expect(parseSignInToken(`sumiran://sign-in/${TOKEN.slice(1)}`)).toBeNull();
});
