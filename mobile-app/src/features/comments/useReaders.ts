import { useState } from 'react';
import type { PostInClass } from '@/features/posts/PostGate';
import { t } from '@/i18n';
import { useComments, useFamilyNames } from './queries';
import { addresseeOf, familiesOpenTo, privateFamiliesIn, type Family } from './threads';

/** Who will read the comment that is being written. */
export interface Readers {
  open: Family[];
  /** Undefined until the writer has chosen. */
  family: Family | undefined;
  label: (family: Family) => string;
  sentence: string;
  /** Whether a parent keeps it from the rest of the class, and whether that is up to them. */
  isPrivate: boolean;
  canChoosePrivacy: boolean;
  setPrivate: (isPrivate: boolean) => void;
  /** Whether the comment will be the last one on the screen. */
  isLast: boolean;
}

export function useReaders(
  { post, schoolClass: { role } }: PostInClass,
  chosen: Family | undefined,
): Readers {
  const isParent = role === 'parent';
  const privateFamilies = privateFamiliesIn(useComments(post.id).data);

  // Once a parent's box has said "private", only they make it public: a teacher who opens the comments does not.
  const [wantsPrivate, setPrivate] = useState<boolean>();
  const mustBePrivate = post.comments === 'private';
  if (wantsPrivate === undefined && (mustBePrivate || privateFamilies.length > 0)) setPrivate(true);
  const isPrivate = isParent && (mustBePrivate || !!wantsPrivate);

  const names = useFamilyNames(post, !post.wholeClass || isPrivate || privateFamilies.length > 0);
  const ownChildren = isPrivate ? (names.childIds ?? []) : undefined;
  const open = familiesOpenTo(role, post, isParent ? ownChildren : privateFamilies);
  const family = isParent && open[0] === null ? null : addresseeOf(open, chosen);

  function sentence(): string {
    if (family === null && mustBePrivate && post.wholeClass)
      return t('posts.comments.seenByClassUnlikeFamilies');
    if (family === null)
      return t(post.wholeClass ? 'posts.comments.seenByClass' : 'posts.comments.seenByChosen');
    if (isParent) return t('posts.comments.seenByFamily');
    const name = family && names.childName(family);
    return name ? t('posts.comments.seenByChild', { name }) : '';
  }

  return {
    open,
    family,
    label: names.label,
    sentence: sentence(),
    isPrivate,
    canChoosePrivacy: isParent && post.wholeClass && !mustBePrivate,
    setPrivate,
    isLast: privateFamilies.length === 0 || (isParent && family !== null),
  };
}
