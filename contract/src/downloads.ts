import { z } from 'zod';
import { language } from './accounts.ts';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';

/** For how long a family that has left a class can download what it saw there. */
export const DOWNLOAD_DAYS = 30;

/** A month in Seoul, as YYYY-MM. */
const month = z.string().regex(/^2\d{3}-(?:0[1-9]|1[0-2])$/);

/** With neither `classId` nor `month`, it is everything. */
export const exportScope = z.object({
  lang: language.optional(),
  classId: id.optional(),
  month: month.optional(),
});
export type ExportScope = z.output<typeof exportScope>;

export const exportableClass = z.object({
  id,
  name: z.string(),
  /** For a class that the family has left: when its posts for the whole class stop being offered. */
  availableUntil: timestamp.nullable(),
  months: z.array(z.object({ month, posts: z.number(), photos: z.number(), sizeBytes: z.number() })),
});
export type ExportableClass = z.output<typeof exportableClass>;

export const downloadProgress = z.object({
  /** `sent` means that the server sent the last byte, and not that the browser kept the file. */
  state: z.enum(['waiting', 'sending', 'sent', 'cut']),
  sentMegabytes: z.number(),
});
export type DownloadProgress = z.output<typeof downloadProgress>;

export const downloadApi = {
  exportMyData: endpoint({
    method: 'get',
    path: '/me/export',
    summary:
      "A ZIP of the account's data, or of one class or month: pages to read, data.json, media and documents",
    query: exportScope,
    produces: 'application/zip',
  }),
  listExportableClasses: endpoint({
    method: 'get',
    path: '/me/export/classes',
    summary: 'The classes and months that can be downloaded by themselves, with their sizes',
    reply: z.array(exportableClass),
  }),
  createDownload: endpoint({
    method: 'post',
    path: '/me/downloads',
    summary:
      'A link to the same ZIP that needs no header, for an hour, so that a browser can stream it to disk',
    body: exportScope,
    reply: z.object({ id, url: z.string(), name: z.string() }),
  }),
  getDownloadProgress: endpoint({
    method: 'get',
    path: '/me/downloads/:id',
    summary: 'How much of such a link has been fetched',
    reply: downloadProgress,
  }),
  stopDownload: endpoint({
    method: 'delete',
    path: '/me/downloads/:id',
    summary: 'End such a link, and a download that is using it',
  }),
  fetchDownload: endpoint({
    method: 'get',
    path: '/downloads/:id',
    summary: 'The ZIP behind such a link',
    produces: 'application/zip',
  }),
};
