import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { CreateClassScreen } from '@/features/classes/CreateClassScreen';

export default function NewClassRoute(): ReactElement {
  return <FrameFirst screen={() => <CreateClassScreen />} />;
}
