import { createRequire } from 'node:module';
import { Piscina } from 'piscina';

export interface RgbaPixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const DECODE_LIMIT_MS = 120_000;

// The decoder is WebAssembly that blocks its thread for seconds and never shrinks its memory, so it gets
// one thread of its own, which ends soon after its last photo.
const decoder = new Piscina<{ buffer: Uint8Array }, RgbaPixels>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 2000,
  execArgv: [],
});

/** The pixels come out upright: the decoder applies the file's rotation. */
export function decodeHeic(buffer: Buffer): Promise<RgbaPixels> {
  return decoder.run({ buffer }, { signal: AbortSignal.timeout(DECODE_LIMIT_MS) });
}
