import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ScheduledRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <screens.ScheduledScreen classId={id} />;
}
