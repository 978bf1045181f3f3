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
  const comments = useComments(post.id).data;
  const privateFamilies = privateFamiliesIn(comments);

  // Once private, it stays so until the parent changes it, even if the teacher makes the comments public.
  const [wantsPrivate, setPrivate] = useState<boolean>();
  const mustBePrivate = post.comments === 'private';
  if (wantsPrivate === undefined && (mustBePrivate || privateFamilies.length > 0)) setPrivate(true);
  const isPrivate = isParent && (mustBePrivate || !!wantsPrivate);

  const names = useFamilyNames(post, !post.wholeClass || isPrivate || privateFamilies.length > 0);
  const ownChildren = isPrivate ? (names.childIds ?? []) : undefined;
  const open = familiesOpenTo(role, post, isParent ? ownChildren : privateFamilies);
  // Comments that have not loaded may be private, so a teacher's answer is not assumed to be for the class.
  const mustChoose =
    !isParent && post.wholeClass && post.commentCount > 0 && !comments && chosen === undefined;
  const addressee = mustChoose ? undefined : addresseeOf(open, chosen);
  const family = isParent && open[0] === null ? null : addressee;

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
