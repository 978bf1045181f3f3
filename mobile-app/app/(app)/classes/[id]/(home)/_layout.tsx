import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { ClassHome } from '@/features/classes/ClassHome';

export default function ClassLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FrameFirst screen={() => <ClassHome classId={id} />} />;
}
