import { setTimeout as sleep } from 'node:timers/promises';
import { api, type PostDocument } from '@school-family/contract';
import type { Client } from './client.ts';
import { fileForm } from './media.ts';
import { pdf } from './pdf.ts';

export { pdf };

export function announceDocument(client: Client, bytes: Uint8Array, name: string) {
  return client.call(api.initUpload, {
    body: { type: 'document', name, sizeBytes: bytes.length, mimeType: 'application/octet-stream' },
  });
}

/** Init, PUT and complete, as the contract describes them. Gives the first refusal, or the last reply. */
export async function attemptDocument(client: Client, bytes: Uint8Array, name: string) {
  const params = await announceDocument(client, bytes, name);
  const sent = await client.attempt(api.putUpload, { params, body: fileForm(bytes) });
  if (sent.error) return { ...params, ...sent };
  for (;;) {
    const reply = await client.attempt(api.completeUpload, { body: params });
    if (reply.error?.code !== 'document_processing') return { ...params, ...reply };
    await sleep(reply.error.retryAfterSec * 1000);
  }
}

export async function uploadDocument(
  client: Client,
  bytes: Uint8Array = pdf([['현장체험학습 안내'], ['참가 동의서']]),
  name = '가정통신문.pdf',
): Promise<PostDocument> {
  const { data, error } = await attemptDocument(client, bytes, name);
  if (error) throw new Error(`${name} was refused: ${error.code}`);
  return data as PostDocument;
}
