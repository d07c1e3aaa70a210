import { requireHttpsOrigin, requireSetting } from './settings';

it.each([undefined, '', ' '])('names a setting whose value is %j', (value) => {
  expect(() => requireSetting('MAIL_FROM', value)).toThrow('MAIL_FROM is not set');
});

it('removes the trailing slash of an origin', () => {
  expect(requireHttpsOrigin('LINK_BASE_URL', 'https://example.com/')).toBe('https://example.com');
});

it.each(['http://example.com', 'https://example.com/serveLinks'])(
  'refuses %s as an origin',
  (value) => {
    expect(() => requireHttpsOrigin('LINK_BASE_URL', value)).toThrow('LINK_BASE_URL must be');
  },
);
