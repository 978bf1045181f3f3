import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ComposeRoute(): ReactElement {
  const { id, kind } = useLocalSearchParams<{ id: string; kind?: string }>();
  return <screens.ComposeScreen classId={id} kind={kind} />;
}
