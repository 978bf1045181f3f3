import { api, type ExportScope } from '@school-family/contract';
import JSZip from 'jszip';
import { expect } from 'vitest';
import type { Client } from '../support/client.ts';

export async function unzip(response: Response) {
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'application/zip']);
  const zip = await JSZip.loadAsync(await response.arrayBuffer(), { checkCRC32: true });
  const files = new Map<string, Buffer>();
  for (const entry of Object.values(zip.files)) files.set(entry.name, await entry.async('nodebuffer'));
  const textOf = (pattern: RegExp) =>
    [...files].flatMap(([name, bytes]) => (pattern.test(name) ? bytes.toString() : [])).join('\n');
  return { files, pages: textOf(/\.html$/), json: textOf(/\.json$/), data: JSON.parse(textOf(/\.json$/)) };
}

export async function exportOf(person: Client, scope: ExportScope = {}) {
  // Renews an access token that has expired.
  await person.call(api.getMe);
  return unzip(await person.fetch(api.exportMyData, { query: { lang: 'en', ...scope } }));
}
