import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScheduledScreen } from '@/features/classHome/ScheduledScreen';

export default function ScheduledRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScheduledScreen classId={id} />;
}
