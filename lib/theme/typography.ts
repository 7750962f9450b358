import type { TextStyle } from 'react-native';

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const CONDENSED = 'BarlowCondensed_700Bold';

export const TYPOGRAPHY = {
  display: { fontFamily: CONDENSED, fontSize: 36, lineHeight: 40 },
  figure: { fontFamily: CONDENSED, fontSize: 30, lineHeight: 34 },
  title: { fontFamily: CONDENSED, fontSize: 24, lineHeight: 28 },
  headline: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21 },
  /** List rows and text inputs. */
  bodyLarge: { fontFamily: REGULAR, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22 },
  support: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  supportStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 17 },
  overline: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 17, letterSpacing: 0.6, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Returns the limit on the system text scale. Condensed titles start large, so they scale less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontFamily === CONDENSED ? 1.4 : 2;
}
