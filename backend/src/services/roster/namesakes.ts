import { foldName } from '@school-family/contract';
import type { Child } from '../../db/generated/client.ts';
import { groupBy } from '../../lib/group.ts';
import { listedName, withTag } from './child-name.ts';

export interface ToName extends Pick<Child, 'id' | 'name' | 'tag' | 'listTag' | 'unnamed'> {
  onRoster: boolean;
  /** The last four digits of each guardian's number, joined or invited. */
  digits: string[];
}

export type Named = Pick<Child, 'id' | 'name' | 'tag'>;

function untagged(child: ToName): string {
  return listedName(child) ?? `010-****-${child.digits[0] ?? '****'}`;
}

/** The tags that mean something to a teacher. A child keeps the one that they have while it is true. */
function tagsFor({ tag, listTag, digits, unnamed }: ToName): string[] {
  const tags = [...(listTag ? [listTag] : []), ...(unnamed ? [] : digits)];
  return tags.sort((a, b) => Number(b === tag) - Number(a === tag));
}

/**
 * The names for one class's children. Whoever shares a name with another child on the roster gets a tag: what
 * tells them apart in the list, or else a guardian's last four digits, or else a count.
 */
export function tellApart(children: ToName[]): Named[] {
  const groups = groupBy(children, (child) => foldName(untagged(child)));
  const taken = new Set(groups.keys());
  return [...groups.values()].flatMap((namesakes) => {
    const present = namesakes.filter(({ onRoster }) => onRoster);
    let count = 1;
    return [...new Set([...present, ...namesakes])].map((child): Named => {
      const name = untagged(child);
      if (present.every((other) => other === child)) return { id: child.id, name, tag: null };
      const isFree = (tag: string): boolean => !taken.has(foldName(withTag(name, tag)));
      while (!isFree(`${count}`)) count++;
      const tag = tagsFor(child).find(isFree) ?? `${count}`;
      taken.add(foldName(withTag(name, tag)));
      return { id: child.id, name: withTag(name, tag), tag };
    });
  });
}
