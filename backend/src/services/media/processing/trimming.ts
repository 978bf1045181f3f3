// A phone trims a clip without removing anything: it adds an edit list, which tells players what to show. The frames
// that were cut off, perhaps of another child, are still in the file.
import { EncodedPacketSink, type InputTrack } from 'mediabunny';
import { Refusal, type Source } from '../decoding/task.ts';
import { findBoxes, type Box } from './boxes.ts';

export interface Span {
  start: number;
  end: number;
}

interface Edit {
  seconds: number;
  /** A pause before the track begins. */
  isEmpty: boolean;
}

/** Cameras hide a few frames at each end by themselves, to line up picture and sound. */
const UNTRIMMED_SLACK_SEC = 0.15;
/** A copy can only begin at a key frame. Phones write one every second or two. */
const MOST_LOST_SEC = 3;

/** The field after the two dates that begin these boxes: a movie header's timescale, or a track header's id. */
async function fieldAfterDates(file: Source, box: Box | undefined): Promise<number | undefined> {
  const bytes = box && (await file.read(box.start, box.start + 24));
  return bytes?.readUInt32BE(bytes[0] === 1 ? 20 : 12);
}

function readEdits(list: Buffer, timescale: number): Edit[] {
  const width = list[0] === 1 ? 8 : 4;
  const entryBytes = width * 2 + 4;
  const numberAt = (at: number): number =>
    width === 8 ? Number(list.readBigInt64BE(at)) : list.readInt32BE(at);
  return Array.from(
    { length: Math.min(list.readUInt32BE(4), (list.length - 8) / entryBytes) },
    (_, index) => {
      const at = 8 + index * entryBytes;
      const speed = list.readInt32BE(at + width * 2) / 0x10000;
      return { seconds: (numberAt(at) / timescale) * speed, isEmpty: numberAt(at + width) === -1 };
    },
  );
}

async function editsOf(file: Source, track: InputTrack): Promise<Edit[]> {
  const [movie] = await findBoxes(file, ['moov']);
  if (!movie) return [];
  const timescale = await fieldAfterDates(file, (await findBoxes(file, ['mvhd'], movie))[0]);
  for (const box of await findBoxes(file, ['trak'], movie)) {
    const [list] = await findBoxes(file, ['edts', 'elst'], box);
    const id = await fieldAfterDates(file, (await findBoxes(file, ['tkhd'], box))[0]);
    if (list && timescale && id === track.id)
      return readEdits(await file.read(list.start, list.end), timescale);
  }
  return [];
}

/** The demuxer reads where an edit list starts, but not where it ends. */
async function shownEnd(file: Source, track: InputTrack): Promise<number | undefined> {
  const edits = await editsOf(file, track);
  const shown = edits.filter(({ isEmpty, seconds }) => !isEmpty && seconds > 0);
  const end = edits.reduce((sum, { seconds }) => sum + seconds, 0);
  if (shown.length === 0 || end > (await track.computeDuration()) - UNTRIMMED_SLACK_SEC) return undefined;
  if (shown.length > 1) throw new Refusal('video_keeps_cuts');
  return end;
}

async function shownStart(track: InputTrack, end: number): Promise<number | undefined> {
  if (!track.isVideoTrack()) return undefined;
  const packets = new EncodedPacketSink(track);
  const hidden = await packets.getKeyPacket(0, { verifyKeyPackets: true });
  if (!hidden || hidden.timestamp > -UNTRIMMED_SLACK_SEC) return undefined;
  const first = await packets.getNextKeyPacket(hidden, { verifyKeyPackets: true });
  if (!first || first.timestamp > MOST_LOST_SEC || first.timestamp >= end)
    throw new Refusal('video_keeps_cuts');
  return first.timestamp;
}

/** The part of a trimmed clip that can be copied with nothing of what was cut. Undefined if it was not trimmed. */
export async function trimmedSpan(
  file: Source,
  mainTrack: InputTrack,
  whole: Span,
): Promise<Span | undefined> {
  const end = await shownEnd(file, mainTrack);
  const start = await shownStart(mainTrack, end ?? whole.end);
  return start || end ? { start: start ?? whole.start, end: end ?? whole.end } : undefined;
}
