import { seoulDate, type ExportScope } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { confirmCaller, type Caller } from '../access/callers.ts';
import { readDetails, readProfile, readUploads, type DetailName, type Profile } from './account.ts';
import { readFamily, type Family } from './family.ts';
import { classFolder, datedName } from './file-names.ts';
import { readClasses, readPosts, type ClassRow, type PostRow, type StoredFile } from './posts.ts';

/** `file` is its path inside the ZIP. */
export type ExportedFile<Row = StoredFile> = Row & { file: string };
export type ExportedClass = Omit<ClassRow, 'months'> & { months: string[]; folder: string };
export type ExportedPost = Omit<PostRow, 'files'> & { media: ExportedFile[]; documents: ExportedFile[] };

/** All that one download holds. */
export interface Records extends Omit<Family, 'recordings'>, Partial<Record<DetailName, object[]>> {
  profile: Profile;
  classes: ExportedClass[];
  recordings: ExportedFile<Family['recordings'][number]>[];
  uploads: ExportedFile[];
  /** Read a month at a time, so that years of posts cost no memory. It fails once the sign-in has ended. */
  posts: (schoolClass: ExportedClass, month: string) => Promise<ExportedPost[]>;
}

function filedUnder<Row extends StoredFile & { createdAt: Date }>(
  folder: string,
  rows: Row[],
): ExportedFile<Row>[] {
  return rows.map((row) => ({ ...row, file: `${folder}/${datedName(row.createdAt, row)}` }));
}

export async function recordsOf(ctx: Context, caller: Caller, scope: ExportScope): Promise<Records> {
  const isWhole = !scope.classId && !scope.month;
  const isChosenClass = (classId: string): boolean => classId === (scope.classId ?? classId);
  const isInScope = ({ classId, createdAt }: { classId: string; createdAt: Date }): boolean =>
    isChosenClass(classId) && seoulDate(createdAt).startsWith(scope.month ?? '');

  const profile = await readProfile(ctx, caller);
  const { children, requests, recordings, comments, answers } = await readFamily(ctx, caller);
  return {
    profile,
    // A class has the same folder in every part, so that the parts can be unpacked into one place.
    classes: (await readClasses(ctx, caller))
      .map((row, place) => ({
        ...row,
        months: row.months.map(({ month }) => month).filter((month) => month === (scope.month ?? month)),
        folder: classFolder(place, row.name),
      }))
      .filter(({ id }) => isChosenClass(id)),
    children: children.filter(({ classId }) => isChosenClass(classId)),
    answers: answers.filter(({ classId, answeredAt }) =>
      isInScope({ classId, createdAt: new Date(answeredAt) }),
    ),
    comments: comments.filter(isInScope),
    requests: requests.filter(isInScope),
    recordings: filedUnder('recordings', recordings.filter(isInScope)),
    uploads: isWhole ? filedUnder('uploads', await readUploads(ctx, caller)) : [],
    ...(isWhole && (await readDetails(ctx, profile))),
    async posts({ id, folder }, month) {
      const rows = await readPosts(ctx, caller, id, month);
      await confirmCaller(ctx, caller);
      return rows.map(({ files, ...post }) => {
        const filed = files.map((item, place) => ({
          ...item,
          file: `${folder}/${month}/${datedName(post.createdAt, item, place)}`,
        }));
        const documents = filed.filter(({ type }) => type === 'document');
        return { ...post, media: filed.filter((item) => !documents.includes(item)), documents };
      });
    },
  };
}
