import { mediaLimitProblem, type ServedMimeType } from '@school-family/contract';
import {
  ADTS,
  Conversion,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  Output,
  QTFF,
  Quality,
  StreamTarget,
  UnsupportedInputFormatError,
  WAVE,
  WEBM,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { Refusal, type Source, type Target, type Task } from '../decoding/task.ts';
import { audioContainer, videoContainer, type Container } from './containers.ts';
import { trimmedSpan, type Span } from './trimming.ts';
import { endsBeforeDeclaredSize, endsBeforeDeclaredTime, mp3StatesDuration } from './truncation.ts';

export interface PreparedClip {
  mimeType: ServedMimeType;
  durationSec: number;
  width: number | null;
  height: number | null;
}

interface Plan extends Container, Pick<PreparedClip, 'width' | 'height'> {
  /** The picture first, if there is one. */
  tracks: [InputTrack, ...InputTrack[]];
}

// No playlist format: a playlist names other files.
const FORMATS = [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS];
const MAX_EDGE = 8192;
const AAC_BITS_PER_SECOND = 96_000;
/** Re-encoding takes two or three seconds for a minute. This covers the app's longest recording; a longer file stays Opus. */
const MAX_REENCODED_SEC = 35 * 60;
const MB = 1024 * 1024;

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
    if (video || !audio || !audioCodec) throw new Refusal('media_unsupported');
    return { ...audioContainer(audioCodec), tracks: [audio], width: null, height: null };
  }
  const container = videoCodec && videoContainer(videoCodec, audioCodec);
  const wouldLoseSound = audioTracks.length > 0 && !audio;
  if (!video || !container || wouldLoseSound) throw new Refusal('media_unsupported');
  const [width, height] = [await video.getDisplayWidth(), await video.getDisplayHeight()];
  if (Math.max(width, height) > MAX_EDGE) throw new Refusal('media_dimensions');
  return { ...container, tracks: audio ? [video, audio] : [video], width, height };
}

/** For the formats that declare a duration but no size. */
async function declaredDuration(input: Input, source: Source): Promise<number | null> {
  const format = await input.getFormat();
  const states = format === FLAC || (format === MP3 && (await mp3StatesDuration(source)));
  return states ? input.getDurationFromMetadata() : null;
}

async function copyTracks(
  input: Input,
  plan: Plan,
  target: Target,
  maxBytes: number,
  trim?: Span,
): Promise<void> {
  const sink = new WritableStream<StreamTargetChunk>({
    write({ data, position }): Promise<void> {
      // A broken index can point at the same bytes over and over.
      if (position > maxBytes) throw new Refusal('media_damaged');
      return target.write(data, position);
    },
  });
  const keepPlanned = (track: InputTrack): { discard: boolean } => ({
    discard: !plan.tracks.includes(track),
  });
  if (plan.reencodesSound) await import('./opus.ts');
  const sound = plan.reencodesSound && {
    codec: 'aac' as const,
    quality: new Quality({ bitrate: AAC_BITS_PER_SECOND }),
  };
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: plan.format,
      target: new StreamTarget(sink, { chunked: true, chunkSize: MB }),
    }),
    video: keepPlanned,
    audio: (track) => ({ ...keepPlanned(track), ...sound }),
    tags: {},
    trim,
    copy: {
      mode: sound ? 'preferred' : 'forced',
      shiftTolerance: Infinity,
      boundaryPolicy: trim ? 'shrink' : 'expand',
    },
  });
  if (conversion.discardedTracks.some(({ track }) => plan.tracks.includes(track)))
    throw new Refusal('media_unsupported');
  await conversion.execute();
}

async function repack(
  type: 'video' | 'audio',
  input: Input,
  source: Source,
  target: Target,
): Promise<PreparedClip> {
  if (await endsBeforeDeclaredSize(source)) throw new Refusal('media_damaged');
  const plan = await planFor(type, input);
  const whole = {
    start: Math.max(0, await input.getFirstTimestamp(plan.tracks)),
    end: await input.computeDuration(plan.tracks),
  };
  const trim = await trimmedSpan(source, plan.tracks[0], whole);
  const { start, end } = trim ?? whole;
  const durationSec = end - start;
  const declaredSec = await declaredDuration(input, source);
  if (!(durationSec > 0) || (declaredSec && endsBeforeDeclaredTime(declaredSec, durationSec)))
    throw new Refusal('media_damaged');
  const problem = mediaLimitProblem({ type, sizeBytes: source.sizeBytes, durationSec });
  if (problem) throw new Refusal(problem);

  const expectedBytes = source.sizeBytes + (durationSec * AAC_BITS_PER_SECOND) / 8;
  const reencodesSound = plan.reencodesSound && durationSec <= MAX_REENCODED_SEC;
  await copyTracks(input, { ...plan, reencodesSound }, target, expectedBytes * 2 + MB, trim);
  return {
    mimeType: plan.mimeType,
    width: plan.width,
    height: plan.height,
    durationSec: Number(durationSec.toFixed(3)),
  };
}

/** Measures a video or sound file, and copies its frames into a new container with no tags. */
export async function prepareClip({ source, target }: Task, type: 'video' | 'audio'): Promise<PreparedClip> {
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
    throw error instanceof UnsupportedInputFormatError ? new Refusal('media_unsupported') : error;
  } finally {
    input.dispose();
  }
}
