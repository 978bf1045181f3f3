import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function CreateClassRoute(): ReactElement {
  return <screens.CreateClassScreen />;
}
