export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F7F8F6',
  surface: '#FFFFFF',
  surfaceMuted: '#EFF1EE',
  /** A selected segment, above `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  text: '#111412',
  textSecondary: '#4F5752',
  textMuted: '#646D67',
  border: '#DEE2DF',
  /** Outlines that identify a control, such as an unchecked radio button. */
  borderStrong: '#828B86',
  /** A fill under `onAccent` text. Text and icons use `accent`. */
  accentFill: '#AD5A33',
  onAccent: '#FFFFFF',
  accent: '#984F2F',
  accentTint: '#F5E9E2',
  success: '#1F6F54',
  successTint: '#E1F0E9',
  info: '#2563A8',
  infoTint: '#E2ECF8',
  earth: '#6B5B45',
  earthTint: '#EFE9DF',
  warning: '#785400',
  warningTint: '#FFF4D6',
  error: '#A4261C',
  errorTint: '#FDE9E7',
  star: '#C98A12',
  /** A fill over photos, under `onAccent` text. */
  scrim: 'rgba(12, 14, 13, 0.72)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C0E0D',
  surface: '#171B18',
  surfaceMuted: '#222723',
  surfaceRaised: '#414943',
  text: '#F7F8F6',
  textSecondary: '#C4CAC5',
  textMuted: '#A4ADA6',
  border: '#2F3530',
  accent: '#E4A17F',
  accentTint: '#382219',
  success: '#6CCBA4',
  successTint: '#15302A',
  info: '#8AB8F0',
  infoTint: '#172A40',
  earth: '#CDB896',
  earthTint: '#2E281E',
  warning: '#E7BD62',
  warningTint: '#2E260F',
  error: '#E49A94',
  errorTint: '#351816',
  star: '#E7BD62',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Pairs of a foreground color and the tint that it is legible on. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  earth: { foreground: 'earth', background: 'earthTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
