import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ChildrenRoute(): ReactElement {
  return <screens.ChildrenScreen />;
}
