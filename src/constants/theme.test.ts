import { THEME_KEYS } from '@core';
import { hex as getContrastRatio } from 'wcag-contrast';

import { createTheme } from './theme';

/** Returns the opaque colour of an `#RRGGBBAA` overlay on an `#RRGGBB` background. */
function blendColors(overlay, background) {
  const [top, bottom] = [overlay, background].map((color) => Buffer.from(color.slice(1), 'hex'));
  const channels = bottom.map(
    (channel, index) => channel + ((top[index] - channel) * top[3]) / 255,
  );
  return `#${channels.toString('hex')}`;
}

function listTextPairs({ colors, gradient, softGradient }) {
  const surfaces = [colors.background, colors.card, colors.tint, softGradient[0]];
  return [
    ...[colors.text, colors.mutedText, colors.accent, colors.danger].flatMap((text) =>
      surfaces.map((surface) => [text, surface]),
    ),
    ...gradient.flatMap((stop) => [
      [colors.paleGold, stop],
      [colors.onGradient, blendColors(colors.gradientSurface, stop)],
    ]),
    [colors.onAccent, colors.accent],
    [colors.onAccent, colors.danger],
    [colors.dimText, colors.dimBackground],
  ];
}

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  it.each(THEME_KEYS)('all text of the %s theme has a contrast of at least 4.5', (themeKey) => {
    const pairs = listTextPairs(createTheme(themeKey, scheme));
    expect(pairs.filter((pair) => getContrastRatio(...pair) < 4.5)).toEqual([]);
  });
});
