// The scales that every screen is laid out on.
import type { TextStyle } from 'react-native';

export const space = {
  hair: 4,
  tight: 8,
  snug: 12,
  base: 16,
  roomy: 24,
  wide: 32,
} as const;

export const radius = {
  chip: 8,
  row: 12,
  card: 16,
  sheet: 22,
  round: 999,
} as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const typeScale = {
  display: { fontFamily: 'Inter-Bold', fontSize: 32, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter-Bold', fontSize: 20, letterSpacing: -0.3 },
  item: { fontFamily: 'Inter-SemiBold', fontSize: 17, letterSpacing: -0.2 },
  strong: { fontFamily: 'Inter-SemiBold', fontSize: 16, letterSpacing: -0.1 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, letterSpacing: -0.1 },
  detail: { fontFamily: 'Inter-Medium', fontSize: 13 },
  tag: { fontFamily: 'Inter-SemiBold', fontSize: 13 },
  section: {
    fontFamily: 'Inter-SemiBold',
    fontSize: 13,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: 'Inter-SemiBold', fontSize: 11 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

export const floatingShadow = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.18)' };
