import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function DownloadRoute(): ReactElement {
  return <screens.DownloadScreen />;
}
