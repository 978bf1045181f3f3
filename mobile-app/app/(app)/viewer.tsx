import type { ReactElement } from 'react';
import { AfterPaint } from '@/components';
import { ViewerFrame } from '@/features/media/viewer/ViewerFrame';
import { LazyViewer } from '@/features/navigation/LazyViewer';

export default function ViewerRoute(): ReactElement {
  return (
    <AfterPaint until={<ViewerFrame />}>
      <LazyViewer />
    </AfterPaint>
  );
}
