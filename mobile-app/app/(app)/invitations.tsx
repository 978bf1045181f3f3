import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function InvitationsRoute(): ReactElement {
  return <screens.InvitationsScreen />;
}
