import { faces } from './faces';

export const typography = {
  headline: { ...faces.bold, fontSize: 32, lineHeight: 42 },
  page: { ...faces.bold, fontSize: 20, lineHeight: 28 },
  section: { ...faces.bold, fontSize: 18, lineHeight: 24 },
  card: { ...faces.bold, fontSize: 16, lineHeight: 22 },
  post: { ...faces.regular, fontSize: 16, lineHeight: 24 },
  body: { ...faces.regular, fontSize: 14, lineHeight: 22 },
  bodyStrong: { ...faces.semibold, fontSize: 14, lineHeight: 22 },
  button: { ...faces.bold, fontSize: 15, lineHeight: 20 },
  label: { ...faces.semibold, fontSize: 12, lineHeight: 18 },
  hint: { ...faces.regular, fontSize: 12, lineHeight: 18 },
  caption: { ...faces.regular, fontSize: 11, lineHeight: 16 },
  // Safari zooms the page on a field whose text is under 16.
  input: { ...faces.regular, fontSize: 16 },
  code: { ...faces.bold, fontSize: 24, letterSpacing: 8 },
} as const;
export type TextVariant = keyof typeof typography;
