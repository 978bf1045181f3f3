import { api, type Post } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components';
import { call } from '@/lib/api';

export interface Act {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

/** Null when the teacher backs out. */
type Reach = { allClasses: boolean } | null;

interface WhichClasses {
  /** `ifAlone` decides for a post that has no copies. */
  ask: (act: Act, ifAlone?: (act: Act) => Promise<boolean>) => Promise<Reach>;
  sheet: ReactElement | null;
}

/** Asks whether something is to be done to this class's post alone, or to its copies in other classes too. */
export function useWhichClasses(post: Post): WhichClasses {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Act & { classNames: string[]; resolve: (reach: Reach) => void }>();

  const ask: WhichClasses['ask'] = async (act, ifAlone = async () => true) => {
    const copies = post.batchId ? await call(api.listPostCopies, { params: { id: post.id } }) : [];
    if (copies.length <= 1) return (await ifAlone(act)) ? { allClasses: false } : null;
    const classNames = copies.map(({ className }) => className);
    return new Promise((resolve) => setAsked({ ...act, classNames, resolve }));
  };
  if (!asked) return { ask, sheet: null };

  const { title, message, confirmLabel: act, destructive, classNames } = asked;
  const answer = (reach: Reach): void => {
    setAsked(undefined);
    asked.resolve(reach);
  };
  const buttons = (
    <>
      <Button
        variant={destructive ? 'danger' : 'primary'}
        accessibilityLabel={t('posts.copies.inAll', { act, number: classNames.length })}
        onPress={() => answer({ allClasses: true })}
      />
      <Button
        variant="secondary"
        accessibilityLabel={t('posts.copies.inThis', { act })}
        onPress={() => answer({ allClasses: false })}
      />
    </>
  );
  const sheet = (
    <Sheet visible title={title} onClose={() => answer(null)} footer={buttons}>
      <Text>{t('posts.copies.sentTo', { names: classNames.join(', ') })}</Text>
      {!!message && <Text color="secondary">{message}</Text>}
    </Sheet>
  );
  return { ask, sheet };
}
