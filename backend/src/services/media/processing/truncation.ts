import type { Source } from '../decoding/task.ts';
import { boxesIn } from './boxes.ts';

// The demuxer and the HEIC decoder stop quietly where a file ends early, so the lengths that a file declares are checked here.

const MAX_SECTIONS = 50_000;
/** What a recorder that streams its output writes when it cannot know the length. */
const UNKNOWN_LENGTH = 0x7fff_f000;
const EBML_ID_BYTES = 4;
const OGG_HEADER = 27;
const MAX_OGG_PAGE = 65_307;

async function boxesOverrun(file: Source): Promise<boolean> {
  let boxes = 0;
  for await (const { type, end } of boxesIn(file)) {
    if (++boxes > MAX_SECTIONS) return true;
    // Cameras append trailers of their own, which are not boxes.
    if (end > file.sizeBytes) return ['mdat', 'moov', 'moof'].includes(type);
  }
  return false;
}

async function waveDataOverruns(file: Source): Promise<boolean> {
  for (let at = 12, chunks = 0; chunks < MAX_SECTIONS; chunks += 1) {
    const header = await file.read(at, at + 8);
    if (header.length < 8) return true;
    const length = header.readUInt32LE(4);
    if (header.toString('latin1', 0, 4) === 'data')
      return length < UNKNOWN_LENGTH && at + length > file.sizeBytes;
    at += 8 + length + (length % 2);
  }
  return true;
}

/** An EBML length: its first set bit says how many bytes it has, and all ones means unknown. */
function ebmlLength(bytes: Buffer, at: number): { length: number | null; next: number } {
  const width = Math.clz32(bytes[at] ?? 0) - 23;
  const digits = [(bytes[at] ?? 0) | (0xff << (8 - width)), ...bytes.subarray(at + 1, at + width)];
  const unknown = digits.every((digit) => (digit & 0xff) === 0xff);
  digits[0] = (bytes[at] ?? 0) & (0xff >> width);
  return { length: unknown ? null : digits.reduce((sum, digit) => sum * 256 + digit), next: at + width };
}

async function segmentOverruns(file: Source): Promise<boolean> {
  const head = await file.read(0, 256);
  const header = ebmlLength(head, EBML_ID_BYTES);
  const segment = ebmlLength(head, header.next + (header.length ?? 0) + EBML_ID_BYTES);
  return segment.length !== null && segment.next + segment.length > file.sizeBytes;
}

async function lastOggPageOverruns(file: Source): Promise<boolean> {
  const tail = await file.read(Math.max(0, file.sizeBytes - MAX_OGG_PAGE));
  const page = tail.subarray(Math.max(0, tail.lastIndexOf('OggS')));
  const bodyStart = OGG_HEADER + (page[OGG_HEADER - 1] ?? 0);
  return page.subarray(OGG_HEADER, bodyStart).reduce((end, part) => end + part, bodyStart) > page.length;
}

/** For HEIC, MP4, QuickTime, WebM, Ogg and WAV, which declare their length in bytes. */
export async function endsBeforeDeclaredSize(file: Source): Promise<boolean> {
  const head = (await file.read(0, 12)).toString('latin1');
  if (head.startsWith('RIFF') && head.endsWith('WAVE')) return waveDataOverruns(file);
  if (head.startsWith('\x1a\x45\xdf\xa3')) return segmentOverruns(file);
  if (head.startsWith('OggS')) return lastOggPageOverruns(file);
  return /^(?:ftyp|moov|mdat|wide|free)$/.test(head.slice(4, 8)) && boxesOverrun(file);
}

/** An MP3 states its duration only in a Xing or Info frame. Without one, the demuxer's figure is a guess. */
export async function mp3StatesDuration(file: Source): Promise<boolean> {
  const tag = await file.read(0, 10);
  const tagged = tag.toString('latin1', 0, 3) === 'ID3';
  const start = tagged ? 10 + tag.subarray(6).reduce((size, sevenBits) => size * 128 + sevenBits, 0) : 0;
  return /Xing|Info/.test((await file.read(start, start + 64)).toString('latin1'));
}

/** Encoders differ by a few frames in what they count. */
export function endsBeforeDeclaredTime(declaredSec: number, realSec: number): boolean {
  return declaredSec - realSec > 0.2;
}
