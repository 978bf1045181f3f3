// Plain HTTP, with no use of the contract, so that the same code reads an old release and today's.
import { createHash } from 'node:crypto';

/** What the API answers one person, by path. */
export type View = Record<string, unknown>;

export interface Person {
  phone: string;
  refreshToken: string;
  view: View;
}

/** What `record.ts` writes beside a release's data. */
export interface Recording {
  recordedAt: string;
  people: Record<string, Person>;
  /** Numbers whose invitation text was still queued. */
  untexted: string[];
}

const OWN_PATHS = ['/me', '/children', '/invitations', '/invitations/blocks', '/notifications?limit=100'];
const CLASS_PATHS = ['children', 'memberships', 'invitations', 'requests', 'album'];

/** A media link is replaced by the checksum of the file that it leads to. Refused paths are left out. */
export async function viewOf(url: string, accessToken: string): Promise<View> {
  const view: View = {};
  async function read(path: string) {
    const response = await fetch(url + path, { headers: { Authorization: `Bearer ${accessToken}` } });
    if (!response.ok) return [];
    let text = await response.text();
    for (const [, link] of text.matchAll(/"(?:url|thumbUrl|avatarUrl|audioUrl|audioPath)":"([^"]+)"/g)) {
      const bytes = Buffer.from(await (await fetch(new URL(link, url))).arrayBuffer());
      text = text.replace(link, createHash('sha256').update(bytes).digest('hex').slice(0, 12));
    }
    return (view[path] = JSON.parse(text).data);
  }

  for (const path of OWN_PATHS) await read(path);
  for (const { id } of await read('/classes')) {
    for (const path of CLASS_PATHS) await read(`/classes/${id}/${path}`);
    for (const post of await read(`/classes/${id}/posts`)) {
      await read(`/posts/${post.id}/comments`);
      if (post.kind === 'notice') await read(`/posts/${post.id}/reads`);
      if (post.kind === 'learning') await read(`/posts/${post.id}/submissions`);
    }
  }
  return view;
}

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && !!value;
const byId = (list) =>
  Object.fromEntries(list.map((item, at) => [item?.id ?? item?.childId ?? item?.userId ?? at, item]));

/** One line for each thing that is lost, changed or newly listed. New fields, and a list's order, do not count. */
export function differences(before: unknown, now: unknown, where: string): string[] {
  if (Array.isArray(before) && Array.isArray(now)) {
    const [old, current] = [byId(before), byId(now)];
    const added = Object.keys(current).filter((id) => !(id in old));
    return [
      ...differences(old, current, where),
      ...added.map((id) => `${where} gained ${JSON.stringify(current[id])}`),
    ];
  }
  if (isObject(before) && isObject(now))
    return Object.keys(before).flatMap((key) => differences(before[key], now[key], `${where} ${key}`));
  return before === now ? [] : [`${where} was ${JSON.stringify(before)}, is ${JSON.stringify(now)}`];
}
