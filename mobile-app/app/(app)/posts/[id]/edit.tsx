import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { EditPostScreen } from '@/features/compose/EditPostScreen';

export default function EditPostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FrameFirst screen={() => <EditPostScreen postId={id} />} />;
}
