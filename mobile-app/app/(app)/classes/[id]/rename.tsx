import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function RenameClassRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <screens.RenameClassScreen classId={id} />;
}
