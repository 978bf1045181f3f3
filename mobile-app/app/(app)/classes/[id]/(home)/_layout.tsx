import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ClassHome } from '@/features/classHome/ClassHome';

export default function ClassLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClassHome classId={id} />;
}
