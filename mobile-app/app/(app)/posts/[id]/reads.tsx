import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadsScreen } from '@/features/reads/ReadsScreen';

export default function ReadsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadsScreen postId={id} />;
}
