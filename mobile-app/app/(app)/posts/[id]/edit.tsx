import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditPostScreen } from '@/features/compose/EditPostScreen';

export default function EditPostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPostScreen postId={id} />;
}
