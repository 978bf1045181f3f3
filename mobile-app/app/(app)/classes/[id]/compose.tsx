import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ComposeScreen } from '@/features/compose/ComposeScreen';

export default function ComposeRoute(): ReactElement {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  return <ComposeScreen classId={id} kind={kind} />;
}
