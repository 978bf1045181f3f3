import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function RosterRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <screens.RosterScreen classId={id} />;
}
