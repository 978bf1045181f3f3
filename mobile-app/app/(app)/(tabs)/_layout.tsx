import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function TabsLayout(): ReactElement {
  return <screens.MainTabs />;
}
