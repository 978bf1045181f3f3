import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function InboxRoute(): ReactElement {
  return <screens.InboxScreen />;
}
