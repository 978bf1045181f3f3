import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ProfileRoute(): ReactElement {
  return <screens.ProfileScreen />;
}
