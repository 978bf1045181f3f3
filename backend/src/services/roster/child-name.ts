import type { Role } from '@school-family/contract';
import type { Child } from '../../db/generated/client.ts';

/** SQL for a "Child" row's name as a viewer with this role sees it: the roster's, or the family's own. */
export function childNameFor(role: string, child: string): string {
  return `(CASE WHEN ${role} = 'teacher' THEN ${child}.name ELSE coalesce(${child}."homeName", ${child}.name) END)`;
}

/** `childNameFor`, for a row that is already loaded. */
export function nameFor(role: Role, { name, homeName }: Pick<Child, 'name' | 'homeName'>): string {
  return role === 'teacher' ? name : (homeName ?? name);
}

/** SQL for whether a guardian of a "Child" row is in the class. */
export function hasJoined(child: string): string {
  return `EXISTS (SELECT FROM "Guardian" joined WHERE joined."childId" = ${child}.id)`;
}

export function withTag(name: string, tag: string | null): string {
  return tag === null ? name : `${name} (${tag})`;
}

/** The name as the teacher gave it, without the tag that the server added. Null for a number alone. */
export function listedName({ name, tag, unnamed }: Pick<Child, 'name' | 'tag' | 'unnamed'>): string | null {
  return unnamed ? null : name.slice(0, name.length - withTag('', tag).length);
}
