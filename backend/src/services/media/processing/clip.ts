import { mediaLimitProblem, type ServedMimeType } from '@school-family/contract';
import {
  ADTS,
  Conversion,
  CustomSource,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  Output,
  QTFF,
  StreamTarget,
  UnsupportedInputFormatError,
  WAVE,
  WEBM,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import pLimit from 'p-limit';
import { audioContainer, videoContainer, type Container } from './containers.ts';
import { AppError } from '../../../lib/app-error.ts';
import type { Spool } from './spool.ts';
import { endsBeforeDeclaredSize, endsBeforeDeclaredTime, mp3StatesDuration } from './truncation.ts';

export interface PreparedClip {
  mimeType: ServedMimeType;
  durationSec: number;
  width: number | null;
  height: number | null;
}

interface Plan extends Container, Pick<PreparedClip, 'width' | 'height'> {
  tracks: InputTrack[];
}

// No playlist format: a playlist names other files.
const FORMATS = [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS];
const MAX_EDGE = 8192;
const MB = 1024 * 1024;
const clipTurns = pLimit(2);

// Its warnings quote the file's own bytes.
Logging.level = LogLevel.Silent;

async function firstKnown<Track extends InputTrack>(tracks: Track[]): Promise<Track | undefined> {
  for (const track of tracks) if (await track.getCodec()) return track;
  return undefined;
}

/** One picture and one sound track are kept. Cameras put GPS traces in the others. */
async function planFor(type: 'video' | 'audio', input: Input): Promise<Plan> {
  const audioTracks = await input.getAudioTracks();
  const audio = await firstKnown(audioTracks);
  const video = await firstKnown(await input.getVideoTracks());
  const audioCodec = (await audio?.getCodec()) ?? null;
  const videoCodec = await video?.getCodec();

  if (type === 'audio') {
    if (video || !audio || !audioCodec) throw new AppError('media_unsupported');
    return { ...audioContainer(audioCodec), tracks: [audio], width: null, height: null };
  }
  const container = videoCodec && videoContainer(videoCodec, audioCodec);
  const wouldLoseSound = audioTracks.length > 0 && !audio;
  if (!video || !container || wouldLoseSound) throw new AppError('media_unsupported');
  const [width, height] = [await video.getDisplayWidth(), await video.getDisplayHeight()];
  if (Math.max(width, height) > MAX_EDGE) throw new AppError('media_dimensions');
  return { ...container, tracks: audio ? [video, audio] : [video], width, height };
}

/** For the formats that declare a duration but no size. */
async function declaredDuration(input: Input, source: Spool): Promise<number | null> {
  const format = await input.getFormat();
  const states = format === FLAC || (format === MP3 && (await mp3StatesDuration(source)));
  return states ? input.getDurationFromMetadata() : null;
}

async function copyTracks(input: Input, plan: Plan, target: Spool, maxBytes: number): Promise<void> {
  const sink = new WritableStream<StreamTargetChunk>({
    write({ data, position }): Promise<void> {
      // A broken index can point at the same bytes over and over.
      if (position > maxBytes) throw new AppError('media_damaged');
      return target.write(data, position);
    },
  });
  const keepPlanned = (track: InputTrack): { discard: boolean } => ({
    discard: !plan.tracks.includes(track),
  });
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: plan.format,
      target: new StreamTarget(sink, { chunked: true, chunkSize: MB }),
    }),
    video: keepPlanned,
    audio: keepPlanned,
    tags: {},
    copy: { mode: 'forced', shiftTolerance: Infinity },
  });
  if (conversion.discardedTracks.some(({ track }) => plan.tracks.includes(track)))
    throw new AppError('media_unsupported');
  await conversion.execute();
}

async function repack(
  type: 'video' | 'audio',
  input: Input,
  source: Spool,
  target: Spool,
): Promise<PreparedClip> {
  if (await endsBeforeDeclaredSize(source)) throw new AppError('media_damaged');
  const plan = await planFor(type, input);
  const durationSec =
    (await input.computeDuration(plan.tracks)) - Math.max(0, await input.getFirstTimestamp(plan.tracks));
  const declaredSec = await declaredDuration(input, source);
  if (!(durationSec > 0) || (declaredSec && endsBeforeDeclaredTime(declaredSec, durationSec)))
    throw new AppError('media_damaged');
  const problem = mediaLimitProblem({ type, sizeBytes: source.sizeBytes, durationSec });
  if (problem) throw new AppError(problem);

  await copyTracks(input, plan, target, source.sizeBytes * 2 + MB);
  return {
    mimeType: plan.mimeType,
    width: plan.width,
    height: plan.height,
    durationSec: Number(durationSec.toFixed(3)),
  };
}

function refusalFor(error: unknown): unknown {
  const isDiskFailure = error instanceof Error && 'syscall' in error;
  if (error instanceof AppError || isDiskFailure) return error;
  return new AppError(error instanceof UnsupportedInputFormatError ? 'media_unsupported' : 'media_damaged');
}

/** Measures a video or sound file, and copies its frames, not re-encoded, into a new container with no tags. */
export function prepareClip(type: 'video' | 'audio', source: Spool, target: Spool): Promise<PreparedClip> {
  return clipTurns(async () => {
    const input = new Input({
      formats: FORMATS,
      source: new CustomSource({
        getSize: () => source.sizeBytes,
        read: (start, end) => source.read(start, end),
        prefetchProfile: 'fileSystem',
        maxCacheSize: 4 * MB,
        // A failed read-ahead fails again, and is reported, when those bytes are needed.
        handleUnhandledError: () => undefined,
      }),
    });
    try {
      return await repack(type, input, source, target);
    } catch (error) {
      throw refusalFor(error);
    } finally {
      input.dispose();
    }
  });
}
