import type { api, Endpoint } from '@school-family/contract';
import type { CallOptions, Client } from '../support/client.ts';
import type { World } from '../support/world.ts';

export const actors = ['teacher', 'parent', 'otherParent', 'otherTeacher', 'nobody'] as const;
export type Actor = (typeof actors)[number];
type Classroom = Omit<Awaited<ReturnType<World['classroom']>>, 'params'>;

/** A class with a notice for one child: `parent` is in its audience, and `otherParent` is not. */
export async function setScene(world: World) {
  const classroom = await world.classroom('김민준', '이서연');
  return sceneOf(world, classroom, (await world.classroom()).teacher);
}

export async function sceneOf(world: World, classroom: Classroom, otherTeacher: Client) {
  const { teacher, parents, childIds, classId, post } = classroom;
  const [childId, otherChildId] = childIds;
  const { id: postId } = await post({ audienceChildIds: [childId] });
  const [parent, otherParent] = parents;
  return {
    world,
    teacher,
    parent,
    otherParent,
    otherTeacher,
    nobody: world.nobody(),
    classId,
    childId,
    otherChildId,
    postId,
    post,
  };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;

export interface Rule {
  /** The status for each of `actors`, in order. */
  expect: [number, number, number, number, number];
  /** Prepares a valid request, making whatever else it needs. */
  request?(scene: Scene, caller: Client): CallOptions<Endpoint> | Promise<CallOptions<Endpoint>>;
}
export type Rules = Partial<Record<keyof typeof api, Rule>>;

export const anyone: Rule['expect'] = [200, 200, 200, 200, 200];
export const anyAccount: Rule['expect'] = [200, 200, 200, 200, 401];
export const classMembers: Rule['expect'] = [200, 200, 200, 404, 401];
export const classTeachers: Rule['expect'] = [200, 403, 403, 404, 401];
export const postViewers: Rule['expect'] = [200, 200, 404, 404, 401];
export const postTeachers: Rule['expect'] = [200, 403, 404, 404, 401];

export const inClass = ({ classId }: Scene) => ({ params: { id: classId } });
export const onPost = ({ postId }: Scene) => ({ params: { id: postId } });
