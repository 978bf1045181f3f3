import { api, type Post, type SchoolClass } from '@school-family/contract';
import { me } from '../support/render';
import { fakeServer } from '../support/server';

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
export const CLASS_ID = uuid(100);
export const children = ['Minjun', 'Seoa'].map((name, index) => ({
  id: uuid(200 + index),
  classId: CLASS_ID,
  parentUserId: uuid(300 + index),
  name,
}));

export function serveClass(changes: Partial<SchoolClass> = {}) {
  const schoolClass: SchoolClass = {
    id: CLASS_ID,
    name: 'Sunflower 5',
    institutionName: null,
    createdBy: me.id,
    createdAt: '2026-03-02T00:00:00.000Z',
    archived: false,
    role: 'teacher',
    membershipId: uuid(101),
    unreadCount: 0,
    ...changes,
  };
  fakeServer.on(api.listClasses, () => [schoolClass]);
  fakeServer.on(api.listChildren, () => children);
  return schoolClass;
}

/** A greater number is a newer post. */
export function postNumber(n: number, changes: Partial<Post> = {}): Post {
  return {
    id: uuid(1000 + n),
    classId: CLASS_ID,
    authorId: me.id,
    author: { id: me.id, displayName: me.displayName, avatarUrl: null },
    kind: 'notice',
    title: `Post ${n}`,
    body: '',
    wholeClass: true,
    audienceChildIds: [],
    audienceNames: [],
    learningContentUrl: null,
    urgent: false,
    comments: 'open',
    version: 1,
    pinned: false,
    publishAt: null,
    slip: null,
    documents: [],
    createdAt: new Date(Date.UTC(2026, 2, 2, 0, n)).toISOString(),
    editedAt: null,
    media: [],
    commentCount: 0,
    deletable: false,
    ...changes,
  };
}

/** An answer that the test lets through when it chooses. */
export function heldBack<Value>() {
  let release!: (value: Value) => void;
  const answer = new Promise<Value>((resolve) => (release = resolve));
  return { answer, release };
}
