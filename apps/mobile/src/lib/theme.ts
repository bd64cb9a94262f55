/** The design tokens. tailwind.config.js turns colors, fonts and radii into class names. */

export const colors = {
  transparent: 'transparent',
  black: '#000000',
  white: '#ffffff',
  background: '#0a0a0a',
  card: '#141414',
  border: '#262626',
  muted: '#262626',
  foreground: '#fafafa',
  'muted-foreground': '#a3a3a3',
  primary: '#fcd34d',
  'primary-foreground': '#0a0a0a',
  /** A tenth of primary over background. It is opaque like card, so a swap only repaints. */
  'primary-card': '#221e11',
  live: '#e11d48',
  like: '#fb7185',
  destructive: '#f87171',
  success: '#2fbf8a',
} as const;
export type ColorName = keyof typeof colors;

export const instrumentGradients = {
  guitar: ['#c2410c', '#f59e0b'],
  bass: ['#4338ca', '#8b5cf6'],
  drums: ['#be123c', '#fb5a45'],
  piano: ['#0369a1', '#22b8e6'],
  vocals: ['#a21caf', '#f062b0'],
  other: ['#047857', '#2fbf8a'],
} as const;

export const fonts = {
  sans: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  display: 'SpaceGrotesk_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const radii = { control: 10, card: 16, tile: 18, sheet: 24 } as const;

export const sizes = { gutter: 16, touchTarget: 44 } as const;

/** Returns the `#rrggbb` hexColor with an alpha channel for an opacity from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
