import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ChangeNumberRoute(): ReactElement {
  return <screens.ChangeNumberScreen />;
}
