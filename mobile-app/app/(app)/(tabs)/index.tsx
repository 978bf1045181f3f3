import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function ClassListRoute(): ReactElement {
  return <screens.ClassListScreen />;
}
