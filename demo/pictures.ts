// The example class's pictures, drawn as cut paper on a 120 by 90 sheet. No real child is in the example.
import sharp from 'sharp';

const CRAYONS = ['#ef5b5b', '#f79d3c', '#f5c13f', '#63b96b', '#4e8ed6', '#8d6cc9'];
const crayon = (index: number): string => CRAYONS[index % CRAYONS.length] ?? 'black';

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const at = (x: number, y: number, scale: number, shapes: string, turn = 0): string =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${turn})">${shapes}</g>`;
const disc = (x: number, y: number, r: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
const oval = (x: number, y: number, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const box = (x: number, y: number, width: number, height: number, fill: string, corner = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;
const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
const stroke = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;

const paper = (fill: string): string => box(0, 0, 120, 90, fill);
const cloud = box(-10, -2, 21, 6, 'white', 3) + disc(-2, -2, 5, 'white') + disc(4, -1, 4, 'white');
const sun =
  disc(0, 0, 7, '#ffd24d') + repeat(10, (i) => at(0, 0, 1, stroke('M0 10V13', '#ffd24d', 1.5), i * 36));
const meadow = oval(25, 92, 75, 34, '#a5d98b') + oval(100, 98, 80, 34, '#84c873');
const outdoors = paper('#cfeafc') + at(100, 16, 1, sun) + at(24, 15, 1.1, cloud) + at(66, 22, 0.7, cloud);
const smile =
  disc(-2, 0, 0.6, '#3b2a22') + disc(2, 0, 0.6, '#3b2a22') + stroke('M-1.5 2Q0 3.6 1.5 2', '#3b2a22', 0.5);

function child(index: number): string {
  return [
    stroke('M-2 15V22M2 15V22', '#34456b', 2.6),
    stroke('M-3 8L-8 4M3 8L8 4', '#ffd9b8', 2),
    box(-4.5, 5, 9, 12, crayon(index), 3.5),
    index % 2 ? disc(-6, -1, 2.4, '#3b2a22') + disc(6, -1, 2.4, '#3b2a22') : '',
    disc(0, 0, 5.6, '#ffd9b8'),
    shape('M-5.8 0A5.8 6.4 0 0 1 5.8 0Q1 -1.5 0 -3.4Q-1 -1.5 -5.8 0', '#3b2a22'),
    at(0, 0.8, 1, smile),
  ].join('');
}

const sunflower = [
  stroke('M0 0V60', '#4d9a55', 1.8),
  at(0, 22, 1, oval(6, 0, 6, 2.6, '#63b96b'), -30),
  at(0, 29, 1, oval(-6, 0, 6, 2.6, '#63b96b'), 30),
  repeat(12, (i) => at(0, 0, 1, oval(0, 9, 2.6, 5, i % 2 ? '#ffd24d' : '#f9b92e'), i * 30)),
  disc(0, 0, 6, '#b9773b'),
  smile,
].join('');
const tree = (fill: string): string =>
  box(-1.5, 0, 3, 24, '#8a5a3b', 1) + disc(0, -6, 10, fill) + disc(-7, 2, 7, fill) + disc(7, 2, 7, fill);
const fish = (index: number): string =>
  shape('M6 0L15 -6V6Z', crayon(index + 1)) + oval(0, 0, 10, 6, crayon(index)) + disc(-5, -1, 1.1, '#22304f');
const sweetPotato =
  stroke('M0 -8V-17', '#63b96b', 1) +
  oval(0, 0, 4.5, 9, '#b8497a') +
  oval(-3, -18, 4, 2, '#4d9a55') +
  oval(3, -19, 4, 2, '#63b96b');
const bus = [
  box(0, 0, 74, 30, '#ffc933', 7),
  repeat(
    4,
    (i) =>
      box(6 + i * 16.5, 5, 13, 11, '#e8f6ff', 2.5) +
      at(12.5 + i * 16.5, 11.5, 0.75, disc(0, 0, 5, '#ffd9b8') + smile),
  ),
  box(0, 20, 74, 2, '#f79d3c'),
  repeat(2, (i) => disc(16 + i * 42, 30, 6, '#34456b') + disc(16 + i * 42, 30, 2.4, '#dbe7fb')),
].join('');

const scenes = {
  sunflowers:
    outdoors + meadow + at(34, 42, 1, sunflower) + at(61, 32, 1.25, sunflower) + at(88, 46, 0.9, sunflower),
  walk:
    outdoors +
    meadow +
    at(14, 42, 1.1, tree('#f79d3c')) +
    at(108, 48, 1, tree('#ef7b5b')) +
    repeat(4, (i) => at(33 + i * 18, 52, 1.15, child(i))),
  harvest:
    outdoors +
    box(0, 56, 120, 34, '#a97852') +
    box(0, 54, 120, 4, '#84c873') +
    repeat(5, (i) => at(16 + i * 22, 72, 1, sweetPotato, i % 2 ? 10 : -10)) +
    at(49, 30, 1.1, child(4)) +
    at(71, 30, 1.1, child(1)),
  rainbow:
    paper('#fff6e5') +
    repeat(6, (i) =>
      stroke(`M${16 + i * 5} 68A${44 - i * 5} ${44 - i * 5} 0 0 1 ${104 - i * 5} 68`, crayon(i), 5),
    ) +
    at(28, 68, 1.9, cloud) +
    at(91, 68, 1.9, cloud) +
    at(106, 14, 0.7, sun),
  sea:
    paper('#8fd3e8') +
    oval(60, 96, 90, 16, '#f6e3b4') +
    repeat(4, (i) => stroke(`M${12 + i * 32} 88q-6 -8 0 -14t0 -14`, '#3fa58a', 2.5)) +
    at(38, 26, 1.2, fish(0)) +
    at(82, 36, 1, fish(2)) +
    at(52, 54, 0.9, fish(5)) +
    repeat(3, (i) => disc(20 - i * 2, 20 - i * 6, 1.2 + i * 0.4, 'white')),
  blocks:
    paper('#e9f1fd') +
    box(0, 72, 120, 18, '#e5c79c') +
    repeat(6, (i) => box(38 + (i % 3) * 15, 57 - Math.floor(i / 3) * 15, 14.4, 14.4, crayon(i), 1.5)) +
    shape('M37 41.4L60 22L83 41.4Z', '#ef5b5b') +
    at(22, 46, 1.25, child(3)) +
    at(99, 46, 1.25, child(2)),
  bus: outdoors + meadow + box(0, 70, 120, 12, '#8794ab') + at(23, 41, 1, bus),
};
export type PictureName = keyof typeof scenes;

export function drawPicture(name: PictureName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 90" width="1200" height="900">${scenes[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
