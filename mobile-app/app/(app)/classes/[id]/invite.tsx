import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function InviteRoute(): ReactElement {
  const { id, role } = useLocalSearchParams<{ id: string; role?: string }>();
  return <screens.InviteScreen classId={id} role={role} />;
}
