import { api, type Post, type PostCopy } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, Text } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';

interface Act {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

/** The posts that the teacher means, or null when they back out. */
type Reach = { allClasses: boolean; posts: (Post | PostCopy)[] } | null;

interface WhichClasses {
  /** `ifAlone` decides for a post that has no copies. */
  ask: (act: Act, ifAlone?: (act: Act) => Promise<boolean>) => Promise<Reach>;
  sheet: ReactElement | null;
}

/** Asks whether something is to be done to this class's post alone, or to its copies in other classes too. */
export function useWhichClasses(post: Post): WhichClasses {
  const [asked, setAsked] = useState<Act & { copies: PostCopy[]; resolve: (reach: Reach) => void }>();

  const ask: WhichClasses['ask'] = async (act, ifAlone = async () => true) => {
    const copies = post.batchId ? await call(api.listPostCopies, { params: { id: post.id } }) : [];
    if (copies.length <= 1) return (await ifAlone(act)) ? { allClasses: false, posts: [post] } : null;
    return new Promise((resolve) => setAsked({ ...act, copies, resolve }));
  };
  if (!asked) return { ask, sheet: null };

  const { title, message, confirmLabel: act, destructive, copies } = asked;
  const names = copies.map(({ className }) => className).join(', ');
  const answer = (reach: Reach): void => {
    setAsked(undefined);
    asked.resolve(reach);
  };
  const buttons = (
    <>
      <Button
        variant={destructive ? 'danger' : 'primary'}
        accessibilityLabel={t('posts.copies.inAll', { act, number: copies.length })}
        onPress={() => answer({ allClasses: true, posts: copies })}
      />
      <Button
        variant="secondary"
        accessibilityLabel={t('posts.copies.inThis', { act })}
        onPress={() => answer({ allClasses: false, posts: [post] })}
      />
    </>
  );
  const sheet = (
    <Sheet visible title={title} onClose={() => answer(null)} footer={buttons}>
      <Text>{t('posts.copies.sentTo', { names })}</Text>
      {!!message && <Text color="secondary">{message}</Text>}
    </Sheet>
  );
  return { ask, sheet };
}
