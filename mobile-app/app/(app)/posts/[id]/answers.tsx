import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AnswersScreen } from '@/features/slips/AnswersScreen';

export default function AnswersRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnswersScreen postId={id} />;
}
