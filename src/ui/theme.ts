import { Platform, type TextStyle } from 'react-native';
import type { SoundFamily } from '../library/sounds/types';

export const colors = {
  background: '#14110E',
  surface: '#211C18',
  surfaceRaised: '#2E2823',
  border: '#4A4139',
  text: '#FFF6EA',
  textMuted: '#A89C8F',
  accent: '#FFC93C',
  accentSurface: '#33290F',
  accentTrack: '#443613',
  onAccent: '#14110E',
  danger: '#FF8A7A',
  dangerSurface: '#3A1E19',
  translucentCursor: 'rgba(255, 246, 234, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.65)',
} as const;

export type ColorName = keyof typeof colors;

export const familyColors: Record<SoundFamily, string> = {
  lowDrum: '#FF7A59',
  skin: '#FFB454',
  metal: '#5CC8FF',
  shaker: '#5FD69B',
  wood: '#C9A2FF',
};

/** Indexed by step velocity. */
export const velocityOpacities = [0, 0.35, 0.7, 1] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 22, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;

/** Phones use the system font. The page loads Inter, because desktop system fonts vary widely. */
export const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

export const typography = {
  title: { fontSize: 28, fontWeight: '700', letterSpacing: -0.6 },
  heading: { fontSize: 21, fontWeight: '700', letterSpacing: -0.3 },
  strong: { fontSize: 16, fontWeight: '600' },
  label: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400', lineHeight: 21 },
  caption: { fontSize: 13, fontWeight: '400' },
  small: { fontSize: 11, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
