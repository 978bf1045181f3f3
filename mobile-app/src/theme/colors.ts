export const colors = {
  navy: '#1f3f8f',
  blue: '#2f63b8',
  sky: '#4e8ed6',
  teal: '#74c2bd',
  pink: '#f30f6f',
  gold: '#f5c13f',
  ink: '#0f1f3d',

  page: '#f8fafc',
  card: '#ffffff',
  cardBorder: '#dbe7fb',
  divider: '#e2e8f0',
  controlBorder: '#cbd5e1',

  text: '#0f172a',
  secondary: '#475569',
  /** Dark enough for WCAG AA on every tone's fill. */
  muted: '#5b6b82',
  onDark: '#ffffff',
  onDarkSoft: '#e6eefc',

  action: '#1d4ed8',
  actionSoft: '#dbeafe',
  destructive: '#dc2626',

  scrim: 'rgba(15, 23, 42, 0.55)',
  backdrop: '#000000',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  info: { fill: '#eff6ff', border: '#bfdbfe', text: '#1d4ed8' },
  warning: { fill: '#ffedd5', border: '#fdba74', text: '#9a3412' },
  purple: { fill: '#faf5ff', border: '#e9d5ff', text: '#7e22ce' },
  success: { fill: '#ecfdf5', border: '#a7f3d0', text: '#065f46' },
  danger: { fill: '#fff1f2', border: '#fecdd3', text: '#9f1239' },
  neutral: { fill: '#f1f5f9', border: '#e2e8f0', text: '#475569' },
} as const;
export type Tone = keyof typeof tones;

export interface Accent {
  fill: string;
  text: string;
}

/** Blue, teal, gold, pink and sky, as a tint with a readable shade on it. */
export const accents: readonly [Accent, ...Accent[]] = [
  { fill: '#e0eafb', text: '#24509b' },
  { fill: '#dcf2f0', text: '#14655f' },
  { fill: '#fdf1cd', text: '#7d5800' },
  { fill: '#fde1ed', text: '#b00a50' },
  { fill: '#dff0fd', text: '#1b5f9e' },
];
