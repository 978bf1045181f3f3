import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InviteScreen } from '@/features/invite/InviteScreen';

export default function InviteRoute(): ReactElement {
  const { id, role } = useLocalSearchParams<{ id: string; role?: string }>();
  return <InviteScreen classId={id} role={role} />;
}
