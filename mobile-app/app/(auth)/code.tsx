import type { ReactElement } from 'react';
import { screens, WithScreens } from '@/providers/screens';

export default function CodeRoute(): ReactElement {
  return <WithScreens>{() => <screens.CodeScreen />}</WithScreens>;
}
