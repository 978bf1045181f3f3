import { useWindowDimensions } from 'react-native';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = {
  tick: 6,
  small: 8,
  control: 12,
  card: 16,
  dialog: 20,
  bar: 24,
  sheet: 28,
  pill: 999,
} as const;

export const size = {
  hairline: 1,
  line: 2,
  progress: 6,
  skeleton: 12,
  iconSmall: 15,
  icon: 18,
  count: 20,
  iconLarge: 22,
  discSmall: 34,
  disc: 40,
  touch: 44,
  discLarge: 46,
  control: 48,
  fab: 56,
  header: 56,
  bottomBar: 64,
  logo: 64,
  avatarLarge: 88,
  /** Room under a list, so that its last row clears a floating button. */
  fabClearance: 88,
  textArea: 120,
  narrow: 360,
  dialog: 440,
  content: 720,
  circles: { small: 150, medium: 280, large: 340 },
} as const;

/** A tap this soon after another, and this near it, is the second half of a double tap. */
export const doubleTap = { withinMs: 400, radius: 28 } as const;

export const opacity = { faint: 0.08, wash: 0.22, disabled: 0.45, pressed: 0.7 } as const;

export const shadow = { floating: { boxShadow: '0 6px 18px rgba(15, 31, 61, 0.22)' } } as const;

export function useGutter(): number {
  return useWindowDimensions().width <= size.narrow ? space.lg : space.xl;
}
