import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { DeleteAccountScreen } from '@/features/deletion/DeleteAccountScreen';

export default function DeleteAccountRoute(): ReactElement {
  return <FrameFirst screen={() => <DeleteAccountScreen />} />;
}
