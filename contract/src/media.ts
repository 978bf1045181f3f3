import { z } from 'zod';
import { documentApi, documentErrors, postDocument } from './documents.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, line, pageQuery, required, timestamp } from './fields.ts';
import { limits } from './limits.ts';

export * from './media-limits.ts';

export const mediaErrors = {
  ...documentErrors,
  media_too_large: [
    413,
    'The file is too large. The limits are 20 MB for a photo, 300 MB for a video and 50 MB for audio or a document.',
  ],
  video_too_long: [413, 'The video is longer than 5 minutes.'],
  video_keeps_cuts: [400, 'The video still holds the parts that were cut from it. Export it as a new video.'],
  audio_too_long: [413, 'The audio is longer than 2 hours.'],
  media_too_complex: [413, 'The file takes more time or memory to open than the server allows.'],
  media_unsupported: [
    400,
    'The file is not the kind of media that it claims, or its format is not supported.',
  ],
  media_damaged: [400, 'The file is empty, damaged or cut short.'],
  media_dimensions: [400, 'The picture has more pixels than a camera makes.'],
  media_not_ready: [409, 'An attachment has not finished uploading, or is already in use.'],
  too_many_uploads: [429, 'This account has uploaded all that it may in one day.'],
  upload_not_allowed: [403, 'This account has no class in which it could use this kind of file.'],
  class_storage_full: [413, "Until a family has joined, a teacher's classes can store 1,000 MB in all."],
  storage_full: [507, "The server's disk is full, so it takes no files for now."],
  bad_range: [416, 'That range lies outside the file.'],
} as const satisfies ErrorTable;
export type MediaErrorCode = keyof typeof mediaErrors;

export const mediaType = z.enum(['photo', 'video', 'audio']);
export type MediaType = z.output<typeof mediaType>;

export const uploadType = z.enum([...mediaType.options, 'document']);
export type UploadType = z.output<typeof uploadType>;

/** `file` is the item itself; `thumb` is a photo's thumbnail, a video's poster or a document's first page. */
export const mediaVariant = z.enum(['file', 'thumb']);
export type MediaVariant = z.output<typeof mediaVariant>;

export const mediaItem = z.object({
  id,
  postId: id.nullable(),
  type: mediaType,
  mimeType: z.string(),
  /** Made from the id alone. It stays the same when the links are signed anew. */
  storagePath: z.string(),
  url: z.string(),
  thumbUrl: z.string().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  sizeBytes: z.number(),
  createdAt: timestamp,
});
export type MediaItem = z.output<typeof mediaItem>;

export const albumItem = mediaItem.extend({ postId: id, postedAt: timestamp });
export type AlbumItem = z.output<typeof albumItem>;

export const upload = z.union([mediaItem, postDocument]);
export type Upload = z.output<typeof upload>;

/** An upload that nothing has used by then is erased. */
export const UNUSED_UPLOAD_HOURS = 24;
/** A teacher's finished upload is kept longer, since a draft may hold it. */
export const DRAFT_UPLOAD_DAYS = 14;

/** The formats that the server serves, with the extension that a saved copy gets. */
export const mediaExtensions = {
  'image/jpeg': 'jpg',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
  'audio/flac': 'flac',
  'audio/ogg': 'ogg',
} as const;
export type ServedMimeType = keyof typeof mediaExtensions;

export function mediaFileName(media: Pick<MediaItem, 'id' | 'mimeType'>): string {
  return `${media.id}.${mediaExtensions[media.mimeType as ServedMimeType]}`;
}

export const mediaApi = {
  ...documentApi,
  initUpload: endpoint({
    method: 'post',
    path: '/media/upload-init',
    summary: 'Announce a file; one that is over the limits is refused before it is sent',
    body: z
      .object({
        type: uploadType,
        /** A document's file name. No other type's is kept. */
        name: line(limits.documentName).nullish(),
        sizeBytes: z.int().min(0),
        mimeType: required(line(255)),
        durationSec: z.number().min(0).nullish(),
      })
      .refine(({ type, name }) => type !== 'document' || name, { path: ['name'], message: 'required' }),
    reply: z.object({ uploadId: id }),
    creates: true,
  }),
  putUpload: endpoint({
    method: 'put',
    path: '/media/:uploadId',
    summary: 'Send the file. Success means that it was checked, cleaned and stored',
    multipart: true,
  }),
  putPoster: endpoint({
    method: 'put',
    path: '/media/:uploadId/poster',
    summary: "Send a still as a video's poster, before completing it",
    multipart: true,
  }),
  completeUpload: endpoint({
    method: 'post',
    path: '/media/complete',
    summary: 'Finish an upload, so that a post, a profile or a submission can use it. Safe to repeat',
    body: z.object({ uploadId: id }),
    reply: upload,
  }),
  copyUpload: endpoint({
    method: 'post',
    path: '/media/:id/copy',
    summary: "Make a finished, unused upload of an attachment of one's own post, for another post to use",
    reply: upload,
    creates: true,
  }),
  discardUpload: endpoint({
    method: 'delete',
    path: '/media/:uploadId',
    summary: 'Erase an upload that nothing uses',
  }),
  getMediaFile: endpoint({
    method: 'get',
    path: '/media/:id/:variant',
    summary: "What an item's `url` or `thumbUrl` leads to. Takes a Range header",
    params: z.object({ variant: mediaVariant }),
    query: z.object({ t: z.string().default(''), download: z.literal('1').optional() }),
    produces: 'application/octet-stream',
  }),
  listAlbum: endpoint({
    method: 'get',
    path: '/classes/:id/album',
    summary: 'The photos and videos of the posts that the caller can see, newest post first',
    query: pageQuery,
    reply: albumItem,
    paged: true,
  }),
};
