import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function AlbumRoute(): ReactElement {
  return <screens.ClassTab>{({ id }) => <screens.AlbumScreen classId={id} />}</screens.ClassTab>;
}
