import { api, fillPath, type ChildAnswer, type PostSlip } from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { Card, Empty, ListRow, OfflineBanner, QueryState, Screen, Stack, Text } from '@/components';
import { SaveFileButton } from '@/features/media/SaveFileButton';
import { PostGate, type PostInClass } from '@/features/posts/PostGate';
import { useDeadline } from '@/features/posts/useDeadline';
import { RemindButton } from '@/features/reads/RemindButton';
import { currentLanguage, t } from '@/i18n';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { answerTo } from './answerTo';
import { Names } from './Names';
import { useAnswers, type Answers } from './queries';
import { RecordSheet } from './RecordSheet';
import { SlipControls } from './SlipControls';
import { OptionCounts, Progress } from './Tally';

interface GroupProps {
  answers: Answers;
  onOpen: (childId: string) => void;
}

/** The children whose answer the teacher still lacks, by why. */
const outstanding = {
  disputed: ({ disputed }: ChildAnswer): boolean => disputed,
  unanswered: ({ given, joined }: ChildAnswer): boolean => given.length === 0 && joined,
  notJoined: ({ given, joined }: ChildAnswer): boolean => given.length === 0 && !joined,
};

function Outstanding({
  answers,
  onOpen,
  why,
}: GroupProps & { why: keyof typeof outstanding }): ReactElement | null {
  const children = answers.children.filter(outstanding[why]);
  if (children.length === 0) return null;
  const title = t(`slips.tally.${why}`);
  return (
    <Card role="group" aria-label={title} tone={why === 'disputed' ? 'danger' : undefined}>
      <Text variant="card">{`${title} · ${t('slips.tally.children', { count: children.length })}`}</Text>
      <Text variant="hint" color="muted">
        {t(`slips.tally.${why}Hint`)}
      </Text>
      <Names of={children} onOpen={onOpen} />
    </Card>
  );
}

function WrittenAnswers({ answers, onOpen, place }: GroupProps & { place: number }): ReactElement {
  const rows = answers.children.flatMap(({ childId, name, given }) => {
    const text = [...new Set(given.map(({ values }) => values[place]).filter(Boolean))].join('\n');
    return text ? <ListRow key={childId} title={name} subtitle={text} onPress={() => onOpen(childId)} /> : [];
  });
  return rows.length > 0 ? (
    <Stack gap="xs">{rows}</Stack>
  ) : (
    <Text color="muted">{t('slips.tally.noText')}</Text>
  );
}

function AnswerList({ post, schoolClass, slip }: PostInClass & { slip: PostSlip }): ReactElement {
  const query = useAnswers(post.id);
  const pull = usePullToRefresh(query.refetch);
  const { isOpen } = useDeadline(slip);
  const [openChildId, setOpenChildId] = useState<string>();
  const canRemind = isOpen && !post.publishAt && query.data?.children.some(outstanding.unanswered);
  const workbook = {
    url: `${fillPath(api.exportAnswers.path, { id: post.id })}?lang=${currentLanguage()}`,
    name: `${t('slips.tally.fileName', { className: schoolClass.name, title: post.title })}.xlsx`,
    needsSignIn: true,
  };

  function renderAnswers(answers: Answers): ReactElement {
    const group = { answers, onOpen: setOpenChildId };
    const openChild = answers.children.find(({ childId }) => childId === openChildId);
    return (
      <>
        <Card>
          <Progress slip={slip} answers={answers} />
          {!schoolClass.archived && <SlipControls post={post} slip={slip} />}
          <SaveFileButton file={workbook} variant="secondary" label={t('slips.tally.download')} />
        </Card>
        <Outstanding {...group} why="disputed" />
        <Outstanding {...group} why="unanswered" />
        <Outstanding {...group} why="notJoined" />
        {answers.questions.map(({ prompt, type }, place) => (
          <Card key={place} role="group" aria-label={prompt}>
            <Stack>
              <Text variant="card">{prompt}</Text>
              {type === 'text' && <WrittenAnswers {...group} place={place} />}
              <OptionCounts
                answers={answers}
                place={place}
                renderChoosers={(children) => <Names of={children} onOpen={setOpenChildId} />}
              />
            </Stack>
          </Card>
        ))}
        {openChild && (
          <RecordSheet
            post={post}
            slip={slip}
            child={answerTo(slip, answers, openChild)}
            readOnly={schoolClass.archived}
            onClose={() => setOpenChildId(undefined)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('slips.tally.title')}
      subtitle={post.title}
      {...pull}
      footer={canRemind && <RemindButton postId={post.id} />}
    >
      <OfflineBanner />
      <QueryState query={query}>{renderAnswers}</QueryState>
    </Screen>
  );
}

export function AnswersScreen({ postId }: { postId: string }): ReactElement {
  const title = t('slips.tally.title');
  return (
    <PostGate postId={postId} title={title}>
      {({ post, schoolClass }) =>
        post.slip && schoolClass.role === 'teacher' ? (
          <AnswerList post={post} schoolClass={schoolClass} slip={post.slip} />
        ) : (
          <Screen title={title}>
            <Empty icon="slash" title={t('common.gone.title')} hint={t('common.gone.hint')} />
          </Screen>
        )
      }
    </PostGate>
  );
}
