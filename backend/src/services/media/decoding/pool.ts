import pLimit from 'p-limit';
import { AppError } from '../../../lib/app-error.ts';
import { MINUTE } from '../../../lib/clock.ts';
import { turnsByKey } from '../../../lib/turns.ts';
import { DecoderProcess, type Files } from './decoder-process.ts';
import type { Decoders, Order, Outcome } from './decoder.worker.ts';

export interface Decoding<Kind extends keyof Decoders> extends Files {
  kind: Kind;
  detail?: Parameters<Decoders[Kind]>[1];
  ownerId: string;
}

const CPU_SECONDS = 30;
const MEGABYTES = { usual: 450, much: 1200 };
const IDLE_MS = MINUTE;

const processTurns = pLimit(3);
/** Documents and clips can take minutes, so they leave a process to photos. */
const longTurns = pLimit(2);
const muchMemoryTurns = pLimit(1);
/** An account has only this many tasks in the queues, so that its files cannot keep everyone else's waiting. */
const ownersTurns = { photo: turnsByKey(3), long: turnsByKey(1) };
const idle = new Map<DecoderProcess, NodeJS.Timeout>();

function takeProcess(): DecoderProcess {
  const latest = [...idle.keys()].at(-1);
  if (!latest) return new DecoderProcess();
  clearTimeout(idle.get(latest));
  idle.delete(latest);
  return latest.isAlive ? latest : takeProcess();
}

function keepForAWhile(decoder: DecoderProcess): void {
  const retire = (): void => {
    idle.delete(decoder);
    decoder.end();
  };
  idle.set(decoder, setTimeout(retire, IDLE_MS).unref());
}

function runOnce(order: Order, files: Files): Promise<Outcome> {
  return processTurns(async () => {
    const decoder = takeProcess();
    const outcome = await decoder.run(order, files);
    if (outcome.isReusable) keepForAWhile(decoder);
    else decoder.end();
    return outcome;
  });
}

async function runWithinBounds({ kind, detail, source, target }: Decoding<keyof Decoders>): Promise<object> {
  function attempt(memory: keyof typeof MEGABYTES): Promise<Outcome> {
    const bounds = { megabytes: MEGABYTES[memory], cpuSeconds: CPU_SECONDS };
    const order = { kind, detail, sizeBytes: source.sizeBytes, bounds, hasMuchMemory: memory === 'much' };
    return runOnce(order, { source, target });
  }
  let outcome = await attempt('usual');
  if ('refusal' in outcome && outcome.refusal === 'needs_much_memory')
    outcome = await muchMemoryTurns(attempt, 'much');

  if ('result' in outcome) return outcome.result;
  if (outcome.refusal === 'needs_much_memory') throw new AppError('media_too_complex');
  if (outcome.refusal !== 'failed') throw new AppError(outcome.refusal);
  throw new AppError(kind === 'document' ? 'document_damaged' : 'media_damaged');
}

/** Decodes an upload in a child process whose time and memory are bounded. It stays on disk until its turn. */
export function decode<Kind extends keyof Decoders>(decoding: Decoding<Kind>): ReturnType<Decoders[Kind]> {
  const run = (): Promise<object> => runWithinBounds(decoding);
  const { kind, ownerId } = decoding;
  const result =
    kind === 'photo' ? ownersTurns.photo(ownerId, run) : ownersTurns.long(ownerId, () => longTurns(run));
  return result as ReturnType<Decoders[Kind]>;
}
