import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ReportsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <screens.ReportsScreen classId={id} />;
}
