import type { ReactElement } from 'react';
import { screens, WithScreens } from '@/providers/screens';

export default function DeletionCodeRoute(): ReactElement {
  return <WithScreens>{() => <screens.DeletionCodeScreen />}</WithScreens>;
}
