import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { PostScreen } from '@/features/posts/PostScreen';

export default function PostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FrameFirst screen={() => <PostScreen postId={id} />} />;
}
