import { postKind, type PostKind, type SchoolClass } from '@school-family/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Empty, Screen } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { canPostIn } from '@/features/classes/queries';
import { t } from '@/i18n';
import { Composer } from './Composer';
import { blankDraft, loadDrafts, type Draft } from './drafts';

/** Opens the draft that was last worked on, and switches between drafts. */
function Drafts({ schoolClass, kind }: { schoolClass: SchoolClass; kind: PostKind }): ReactElement {
  const [open, setOpen] = useState<{ draft: Draft; isRestored: boolean; otherDrafts: Draft[] }>();

  async function show(choose: (drafts: Draft[]) => Draft | undefined): Promise<void> {
    const drafts = await loadDrafts(schoolClass.id);
    const chosen = choose(drafts);
    const draft = chosen ?? blankDraft(schoolClass.id, kind);
    setOpen({ draft, isRestored: !!chosen, otherDrafts: drafts.filter(({ id }) => id !== draft.id) });
  }
  const showLatest = useEffectEvent(() => show(([latest]) => latest));
  useEffect(() => void showLatest(), []);

  if (!open) return <Screen title={t('posts.compose.title')} subtitle={schoolClass.name} />;
  return (
    <Composer
      key={open.draft.idempotencyKey}
      {...open}
      schoolClass={schoolClass}
      onSwitch={(next) => void show(() => next)}
    />
  );
}

export function ComposeScreen({ classId, kind }: { classId: string; kind?: string }): ReactElement {
  const title = t('posts.compose.title');
  return (
    <ClassGate classId={classId} title={title}>
      {(schoolClass) =>
        canPostIn(schoolClass) ? (
          <Drafts key={classId} schoolClass={schoolClass} kind={postKind.catch('news').parse(kind)} />
        ) : (
          <Screen title={title} subtitle={schoolClass.name}>
            <Empty
              icon="lock"
              title={t(schoolClass.archived ? 'classes.readOnly' : 'posts.compose.notAllowed')}
            />
          </Screen>
        )
      }
    </ClassGate>
  );
}
