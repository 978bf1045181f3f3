import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ReadsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <screens.ReadsScreen postId={id} />;
}
