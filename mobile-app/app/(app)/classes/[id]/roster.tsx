import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RosterScreen } from '@/features/roster/RosterScreen';

export default function RosterRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RosterScreen classId={id} />;
}
