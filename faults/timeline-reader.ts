// Asks for a timeline at a steady rate until its parent sends a message, and answers with each read's time. It is a
// process of its own, so that the drill's work is not counted as the server's delay.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { time } from '../bench/support/measure.ts';

const [url = '', accessToken] = process.argv.slice(2);

async function read(): Promise<void> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
  assert.match(await response.text(), /Picnic/);
}

await read();
process.send?.('ready');
const reads: Promise<number>[] = [];
const timer = setInterval(() => reads.push(time(read)), 20);
await once(process, 'message');
clearInterval(timer);
process.send?.(await Promise.all(reads));
