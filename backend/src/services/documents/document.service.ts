import type { DocumentDetail } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { found } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import { fileKey, filesIdOf } from '../media/files.ts';
import { documentRowOf, mediaLinks } from '../media/links.ts';
import { findLinked, findVisible, picture, type Link, type LinkedFile } from '../media/serve.service.ts';
import { reportOutage } from '../media/storage-outage.ts';
import { PAGE_BREAK, type StoredPage } from './stored-pages.ts';

export async function getDocument(ctx: Context, caller: Caller, id: string): Promise<DocumentDetail> {
  await findVisible(ctx, caller.sessionId, id);
  const content = found(
    await ctx.prisma.documentContent.findUnique({ where: { mediaId: id }, include: { media: true } }),
  );
  const texts = content.text.split(PAGE_BREAK);
  const links = mediaLinks(ctx, caller);
  return {
    ...links.document(documentRowOf(content.media)),
    pages: (content.pages as StoredPage[]).map(({ width, height }, index) => ({
      url: links.page(id, index + 1),
      width,
      height,
      text: texts[index] ?? '',
    })),
  };
}

export async function findLinkedPage(ctx: Context, link: Link, number: number): Promise<LinkedFile> {
  const media = await findLinked(ctx, link);
  const content = await ctx.prisma.documentContent.findUnique({
    where: { mediaId: media.id },
    select: { pages: true },
  });
  const { start, end } = found((found(content).pages as StoredPage[])[number - 1]);
  return picture(`${media.id}-${number}`, 'image/webp', () =>
    ctx.storage.read(fileKey(filesIdOf(media), 'pages'), { start, end }).catch(reportOutage),
  );
}
