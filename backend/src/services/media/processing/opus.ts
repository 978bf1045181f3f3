// Browsers record Opus, which iPhones play only from iOS 17, so it is re-encoded as AAC.
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  CustomAudioDecoder,
  registerDecoder,
  type AudioCodec,
  type EncodedPacket,
} from 'mediabunny';
import { OpusDecoder } from 'opus-decoder';

class OpusFrames extends CustomAudioDecoder {
  private decoder?: OpusDecoder;

  static override supports(codec: AudioCodec, config: AudioDecoderConfig): boolean {
    return codec === 'opus' && config.numberOfChannels <= 2;
  }

  init(): Promise<void> {
    this.decoder = new OpusDecoder({ channels: this.config.numberOfChannels });
    return this.decoder.ready;
  }

  decode({ data: frame, timestamp }: EncodedPacket): void {
    const decoded = this.decoder?.decodeFrame(frame);
    if (!decoded?.samplesDecoded) return;
    const { channelData, samplesDecoded, sampleRate } = decoded;
    const data = new Float32Array(samplesDecoded * channelData.length);
    channelData.forEach((channel, index) => data.set(channel, index * samplesDecoded));
    this.onSample(
      new AudioSample({
        data,
        format: 'f32-planar',
        numberOfChannels: channelData.length,
        sampleRate,
        timestamp,
      }),
    );
  }

  flush(): void {}

  close(): void {
    this.decoder?.free();
  }
}

registerDecoder(OpusFrames);
registerAacEncoder();
