import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, line, paragraph, timestamp } from './fields.ts';
import { limits } from './limits.ts';

export const documentErrors = {
  document_locked: [400, 'The document is locked with a password. Save a copy without one.'],
  document_damaged: [400, 'The document is damaged or cut short.'],
  document_too_many_pages: [413, 'The document has more than 100 pages.'],
  document_mislabelled: [400, "The file's content is not of the format that its name says."],
  document_unsupported: [400, 'The file is not a PDF, HWP, HWPX, Word, Excel or PowerPoint document.'],
  document_processing: [409, "The document's pages are still being made. Ask again shortly."],
} as const satisfies ErrorTable;

/** By extension. A format with no pages can only be downloaded. */
export const documentFormats = {
  pdf: { mimeType: 'application/pdf', hasPages: true },
  hwp: { mimeType: 'application/x-hwp', hasPages: true },
  hwpx: { mimeType: 'application/hwp+zip', hasPages: true },
  doc: { mimeType: 'application/msword', hasPages: false },
  docx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    hasPages: false,
  },
  xls: { mimeType: 'application/vnd.ms-excel', hasPages: false },
  xlsx: { mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', hasPages: false },
  ppt: { mimeType: 'application/vnd.ms-powerpoint', hasPages: false },
  pptx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    hasPages: false,
  },
} as const;
export type DocumentFormat = keyof typeof documentFormats;

/** The format that a file's name claims. */
export function documentFormatOf(name: string): DocumentFormat | undefined {
  const formats = Object.keys(documentFormats) as DocumentFormat[];
  return formats.find((format) => name.trim().toLowerCase().endsWith(`.${format}`));
}

/** `현장체험학습_안내 (1).hwp` gives `현장체험학습 안내`. Downloads put in the underscores, pluses and number. */
export function titleFromFileName(name: string): string {
  const stem = name.normalize('NFC').replace(/(?: \(\d+\))?(?:\.[a-z]{3,4})+$/i, '');
  const words = stem.replace(stem.includes(' ') ? /[_\s]+/g : /[_+]+/g, ' ').trim();
  return Array.from(words).slice(0, limits.postTitle).join('');
}

export const postDocument = z.object({
  id,
  type: z.literal('document'),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  /** 0 for a file that can only be downloaded. */
  pageCount: z.number(),
  /** The original, always as a download. */
  url: z.string(),
  /** A smaller picture of the first page. */
  thumbUrl: z.string().nullable(),
  /** Of the first page. */
  width: z.number().nullable(),
  height: z.number().nullable(),
  createdAt: timestamp,
});
export type PostDocument = z.output<typeof postDocument>;

export const documentPage = z.object({
  url: z.string(),
  width: z.number(),
  height: z.number(),
  /** Empty for a scan. A table's row is one line, with ` | ` between its cells. */
  text: z.string(),
});
export type DocumentPage = z.output<typeof documentPage>;

export const documentDetail = postDocument.extend({ pages: z.array(documentPage) });
export type DocumentDetail = z.output<typeof documentDetail>;

export const privacyFinding = z.object({
  kind: z.enum(['resident_number', 'phone_numbers']),
  count: z.number(),
  /** Null for the post's own text. */
  documentName: z.string().nullable(),
});
export type PrivacyFinding = z.output<typeof privacyFinding>;

export const documentApi = {
  getDocument: endpoint({
    method: 'get',
    path: '/documents/:id',
    summary: 'A document with the picture and the text of each page. Its uploader can ask before posting it',
    reply: documentDetail,
  }),
  getDocumentPage: endpoint({
    method: 'get',
    path: '/documents/:id/pages/:number',
    summary: "What a page's `url` leads to",
    params: z.object({ number: z.string().regex(/^[1-9]\d{0,3}$/) }),
    query: z.object({ t: z.string().default('') }),
    produces: 'image/webp',
  }),
  checkPost: endpoint({
    method: 'post',
    path: '/classes/:id/posts/check',
    summary: 'Find numbers in a draft that should not go to several families. Stores and sends nothing',
    body: z.object({
      title: line(limits.postTitle).nullish(),
      body: paragraph(limits.postBody).default(''),
      mediaIds: z.array(id).max(limits.attachments).default([]),
      audienceChildIds: z.array(id).max(limits.audience).default([]),
    }),
    reply: z.object({ findings: z.array(privacyFinding) }),
  }),
};
