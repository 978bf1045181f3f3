import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { RosterScreen } from '@/features/roster/RosterScreen';

export default function RosterRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FrameFirst screen={() => <RosterScreen classId={id} />} />;
}
