import type { ReactElement } from 'react';
import { ClassTab } from '@/features/classHome/ClassHome';
import { AlbumScreen } from '@/features/media/AlbumScreen';

export default function AlbumRoute(): ReactElement {
  return <ClassTab>{({ id }) => <AlbumScreen classId={id} />}</ClassTab>;
}
