import type { ServedMimeType } from '@school-family/contract';
import {
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  WavOutputFormat,
  WebMOutputFormat,
  type AudioCodec,
  type OutputFormat,
  type VideoCodec,
} from 'mediabunny';

export interface Container {
  mimeType: ServedMimeType;
  format: OutputFormat;
  reencodesSound?: boolean;
}

const PLAYABLE_VIDEO: VideoCodec[] = ['avc', 'hevc', 'av1', 'vp9', 'vp8'];

// Any other setting of `fastStart` holds the file in memory, or must guess its number of frames.
const mp4 = (): OutputFormat => new Mp4OutputFormat({ fastStart: false });

export function videoContainer(video: VideoCodec, audio: AudioCodec | null): Container | null {
  if (!PLAYABLE_VIDEO.includes(video)) return null;
  if (video === 'vp8' || audio === 'vorbis')
    return { mimeType: 'video/webm', format: new WebMOutputFormat() };
  return { mimeType: 'video/mp4', format: mp4(), reencodesSound: audio === 'opus' };
}

/** A browser's WebM recording goes into MP4 too: it gains a duration, and iOS reads no WebM. */
export function audioContainer(codec: AudioCodec): Container {
  if (codec === 'mp3') return { mimeType: 'audio/mpeg', format: new Mp3OutputFormat() };
  if (codec === 'flac') return { mimeType: 'audio/flac', format: new FlacOutputFormat() };
  if (codec === 'vorbis') return { mimeType: 'audio/ogg', format: new OggOutputFormat() };
  const wave = new WavOutputFormat();
  if (wave.getSupportedAudioCodecs().includes(codec)) return { mimeType: 'audio/wav', format: wave };
  return { mimeType: 'audio/mp4', format: mp4(), reencodesSound: codec === 'opus' };
}
