import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestScreen } from '@/features/requests/RequestScreen';

export default function RequestRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequestScreen requestId={id} />;
}
