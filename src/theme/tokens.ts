/** Scales for spacing, shape, type, elevation and motion. */
import type { TextStyle } from 'react-native';

export const SPACING_SCALE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;

export const CORNER_RADIUS = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const TEXT_STYLES = {
  hero: {
    fontSize: 64,
    lineHeight: 74,
    fontWeight: '800',
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  // Tighter letter spacing would make 1 9/16″ read as 19/16″.
  reading: {
    fontSize: 34,
    lineHeight: 42,
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
  },
  largeTitle: { fontSize: 34, lineHeight: 42, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  value: { fontSize: 17, lineHeight: 24, fontWeight: '700', fontVariant: ['tabular-nums'] },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Upper limits on the system text scale. Text that is already large, or fixed in a bar, grows less. */
export const MAX_FONT_SCALE = { text: 2, heading: 1.6, display: 1.3 } as const;

export const BOX_SHADOWS = {
  control: '0px 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0px 4px 16px rgba(0, 0, 0, 0.18)',
  tabBar: '0px -2px 8px rgba(0, 0, 0, 0.05)',
} as const;

export const MOTION = {
  pressedScale: 0.96,
  pressedOpacity: 0.7,
  pressInMs: 100,
  pressOutMs: 150,
  entranceMs: 300,
  staggerMs: 50,
} as const;
