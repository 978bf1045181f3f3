import { colors } from './colors';

/** A house that is also an opened envelope, with a heart inside. Drawn for a dark ground. */
export const logo = {
  side: 64,
  paths: [
    {
      d: 'M28.6 6.2a5.5 5.5 0 0 1 6.8 0l20.5 16.2a5.5 5.5 0 0 1 2.1 4.3V40H6V26.7a5.5 5.5 0 0 1 2.1-4.3Z',
      fill: colors.gold,
    },
    { d: 'M6 30h52L32 50Z', fill: colors.gold },
    {
      d: 'M6 29l23.2 14.6a5.2 5.2 0 0 0 5.6 0L58 29v22a7 7 0 0 1-7 7H13a7 7 0 0 1-7-7Z',
      fill: colors.onDark,
    },
    {
      d: 'M32 35.5c-5.2-3.5-8.5-6.7-8.5-10.6a4.8 4.8 0 0 1 8.5-3 4.8 4.8 0 0 1 8.5 3c0 3.9-3.3 7.1-8.5 10.6Z',
      fill: colors.pink,
    },
  ],
} as const;
