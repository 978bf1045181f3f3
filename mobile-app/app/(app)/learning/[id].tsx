import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlayerScreen } from '@/features/learning/PlayerScreen';

export default function LearningPlayerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlayerScreen postId={id} />;
}
