import type { ReactElement } from 'react';
import { FrameFirst } from '@/components';
import { ProfileScreen } from '@/features/settings/ProfileScreen';

export default function ProfileRoute(): ReactElement {
  return <FrameFirst screen={() => <ProfileScreen />} />;
}
