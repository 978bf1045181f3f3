import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { ChangeNumberScreen } from '@/features/auth/ChangeNumberScreen';

export default function ChangeNumberRoute(): ReactElement {
  return <FrameFirst screen={() => <ChangeNumberScreen />} />;
}
