import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestsScreen } from '@/features/requests/RequestsScreen';

export default function RequestsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestsScreen classId={id} />;
}
