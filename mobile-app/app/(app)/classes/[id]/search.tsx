import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SearchScreen } from '@/features/search/SearchScreen';

export default function SearchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SearchScreen classId={id} />;
}
