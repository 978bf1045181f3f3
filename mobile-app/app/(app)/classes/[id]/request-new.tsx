import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewRequestScreen } from '@/features/requests/NewRequestScreen';

export default function NewRequestRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewRequestScreen classId={id} />;
}
