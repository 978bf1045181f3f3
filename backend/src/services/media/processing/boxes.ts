import type { Source } from '../decoding/task.ts';

/** MP4, QuickTime and HEIC files are nested boxes. `start` is where a box's content begins. */
export interface Box {
  type: string;
  start: number;
  end: number;
}

/** The boxes of the file, or of one box in it. The last one's `end` may lie beyond the file's. */
export async function* boxesIn(
  file: Source,
  within = { start: 0, end: file.sizeBytes },
): AsyncGenerator<Box> {
  for (let at = within.start; at < within.end;) {
    const header = await file.read(at, at + 16);
    if (header.length < 16) return;
    const isLong = header.readUInt32BE(0) === 1;
    const length = isLong ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0);
    if (length < 8) return;
    yield { type: header.toString('latin1', 4, 8), start: at + (isLong ? 16 : 8), end: at + length };
    at += length;
  }
}

/** Every box at the end of a path of types, such as `['moov', 'trak']`. */
export async function findBoxes(file: Source, [type, ...rest]: string[], within?: Box): Promise<Box[]> {
  const found: Box[] = [];
  for await (const box of boxesIn(file, within))
    if (box.type === type) found.push(...(rest.length > 0 ? await findBoxes(file, rest, box) : [box]));
  return found;
}
