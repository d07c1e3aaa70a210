import type { ThemeKey } from '@core';

type ColorScheme = 'light' | 'dark';
export type Gradient = readonly [string, string];

const SCHEME_COLORS = {
  light: {
    background: '#FFFCF7',
    card: '#F8F0E5',
    text: '#261C17',
    mutedText: '#6B5B4E',
    border: '#E6D9C8',
    inactive: '#D9C8B2',
    danger: '#B3261E',
  },
  dark: {
    background: '#171311',
    card: '#26201C',
    text: '#F6EEE4',
    mutedText: '#B8A898',
    border: '#41372F',
    inactive: '#54473D',
    danger: '#FFB4AB',
  },
};

/** Colours that are the same in both schemes, because they appear on a gradient or on black. */
const FIXED_COLORS = {
  gold: '#F2C572',
  paleGold: '#FFE2A3',
  brass: '#D29A3E',
  onGradient: '#FFF6E8',
  gradientSurface: '#FFFFFF24',
  switchThumb: '#FFFFFF',
  dimBackground: '#000000',
  dimText: '#80756B',
  transparent: 'transparent',
};

export const PETAL_COLORS = ['#F58A1F', '#FFC533', '#F78FB3', '#FFD9A0'] as const;
export const TEXT_SHADOW_COLOR = '#000000B3';

interface DeityPalette {
  accent: string;
  accentOnDark: string;
  tint: string;
  tintOnDark: string;
  gradient: Gradient;
}

const DEITY_PALETTES: Record<ThemeKey, DeityPalette> = {
  rose: {
    accent: '#B02A5B',
    accentOnDark: '#F7A1C0',
    tint: '#FBE7EC',
    tintOnDark: '#422E32',
    gradient: ['#3A0C26', '#8E2450'],
  },
  saffron: {
    accent: '#AD4708',
    accentOnDark: '#FFB070',
    tint: '#FDEBD6',
    tintOnDark: '#433123',
    gradient: ['#3D1305', '#9C3C0A'],
  },
  teal: {
    accent: '#0B6577',
    accentOnDark: '#74D3E0',
    tint: '#DFF1F1',
    tintOnDark: '#293838',
    gradient: ['#061B3A', '#0B566B'],
  },
  indigo: {
    accent: '#4448A8',
    accentOnDark: '#B0B4FF',
    tint: '#E8E9FA',
    tintOnDark: '#353340',
    gradient: ['#0E1030', '#363B86'],
  },
  green: {
    accent: '#2C6B35',
    accentOnDark: '#98D8A0',
    tint: '#E4F1E1',
    tintOnDark: '#30392C',
    gradient: ['#0A2213', '#23592F'],
  },
  gold: {
    accent: '#805A00',
    accentOnDark: '#F0CB6A',
    tint: '#FAF0CF',
    tintOnDark: '#403622',
    gradient: ['#2B1D02', '#74520A'],
  },
};

/** Used until a deity is chosen. */
export const DEFAULT_THEME_KEY: ThemeKey = 'saffron';

export type ColorName =
  | keyof typeof SCHEME_COLORS.light
  | keyof typeof FIXED_COLORS
  | 'accent'
  | 'onAccent'
  | 'softAccent'
  | 'tint'
  | 'halo';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradient: Gradient;
  /** The Counter's backdrop, on which ordinary text colours stay legible. */
  softGradient: Gradient;
}

export function getGradient(themeKey: ThemeKey): Gradient {
  return DEITY_PALETTES[themeKey].gradient;
}

export function createTheme(themeKey: ThemeKey, scheme: ColorScheme): Theme {
  const palette = DEITY_PALETTES[themeKey];
  const base = SCHEME_COLORS[scheme];
  const isDark = scheme === 'dark';
  const accent = isDark ? palette.accentOnDark : palette.accent;
  return {
    isDark,
    colors: {
      ...base,
      ...FIXED_COLORS,
      accent,
      halo: palette.accentOnDark,
      onAccent: base.background,
      softAccent: `${accent}59`,
      tint: isDark ? palette.tintOnDark : palette.tint,
    },
    gradient: palette.gradient,
    softGradient: [isDark ? palette.gradient[0] : palette.tint, base.background],
  };
}

/** Android ignores `fontWeight` for bundled fonts, so each weight is its own family. */
export const FONTS = {
  regular: 'Mukta_400Regular',
  semibold: 'Mukta_600SemiBold',
  serif: 'TiroDevanagariHindi_400Regular',
} as const;

export const SCREEN_PADDING = 20;
/** Keeps content at a phone's width on a tablet or an unfolded phone. */
export const COLUMN_STYLE = { width: '100%', maxWidth: 480, alignSelf: 'center' } as const;
export const MIN_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const RADII = { icon: 12, field: 16, card: 20, hero: 28, pill: 28 } as const;
