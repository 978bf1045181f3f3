import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportsScreen } from '@/features/moderation/ReportsScreen';

export default function ReportsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportsScreen classId={id} />;
}
