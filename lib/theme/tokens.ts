export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The horizontal margin of every screen. */
export const GUTTER = SPACING.lg;

export const RADIUS = { field: 12, button: 14, card: 18, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const DURATION_MS = { press: 120, transition: 200, camera: 420 } as const;

/** The shadow of controls and cards that float above the map or a photo. */
export const FLOATING_SHADOW = '0 2px 10px rgba(12, 14, 13, 0.16)';
