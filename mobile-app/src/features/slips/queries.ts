import {
  api,
  type AnswerValue,
  type BodyInput,
  type ChildAnswer,
  type Post,
  type ReplyOf,
} from '@school-family/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { postChanged } from '@/features/posts/cache';
import { call } from '@/lib/api';
import { postKey, queryClient } from '@/lib/queries';

export type Answers = ReplyOf<typeof api.listAnswers>;

export function useAnswers(postId: string): UseQueryResult<Answers> {
  return useQuery({
    queryKey: postKey(postId, 'answers'),
    queryFn: ({ signal }) => call(api.listAnswers, { params: { id: postId }, signal }),
    staleTime: 0,
    meta: { refreshOn: ['slip_updated', 'post_updated'] },
  });
}

function answerChanged(post: Post, answer?: ChildAnswer): void {
  const queryKey = postKey(post.id, 'answers');
  queryClient.setQueryData<Answers>(
    queryKey,
    (old) =>
      old && {
        ...old,
        children: old.children.map((own) => (own.childId === answer?.childId ? answer : own)),
      },
  );
  // After a failure too: the slip may have closed or changed, or the answer may have arrived and only the reply been lost.
  void queryClient.invalidateQueries({ queryKey });
  void postChanged(post);
}

/** Sends a child's answer to the post as it is on screen. With null, a teacher takes back a recorded one. */
export function useSendAnswer(
  post: Post,
  childId: string,
): UseMutationResult<ChildAnswer, Error, AnswerValue[] | null> {
  const params = { id: post.id, childId };
  return useMutation({
    mutationFn: (values) =>
      values
        ? call(api.answerSlip, { params, body: { values, version: post.version } })
        : call(api.removeRecordedAnswer, { params }),
    onSettled: (answer) => answerChanged(post, answer),
  });
}

export function useUpdateSlip(post: Post): UseMutationResult<void, Error, BodyInput<typeof api.updateSlip>> {
  return useMutation({
    mutationFn: (body) => call(api.updateSlip, { params: { id: post.id }, body }),
    onSuccess: () => postChanged(post),
  });
}
