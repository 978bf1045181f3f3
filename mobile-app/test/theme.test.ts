import { accents, colors, tones } from '@/theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue! + 0.05;
}

test('every pair of text and ground has a contrast of 4.5', () => {
  const grounds = [colors.page, colors.card, ...Object.values(tones).map((tone) => tone.fill)];
  const pairs = [
    ...[...Object.values(tones), ...accents].map(({ text, fill }) => [text, fill]),
    ...[colors.text, colors.secondary, colors.muted, colors.action].flatMap((text) =>
      grounds.map((ground) => [text, ground]),
    ),
    ...[colors.navy, colors.blue, colors.action, colors.destructive].map((ground) => [colors.onDark, ground]),
    [colors.destructive, colors.page],
    [colors.action, colors.actionSoft],
    [colors.onDarkSoft, colors.navy],
    [colors.gold, colors.navy],
    [colors.ink, colors.gold],
  ];
  const contrast = (pair: string[]) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
