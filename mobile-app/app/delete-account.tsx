import type { ReactElement } from 'react';
import { screens, WithScreens } from '@/providers/screens';

export default function DeleteAccountRoute(): ReactElement {
  return <WithScreens>{() => <screens.DeleteAccountScreen />}</WithScreens>;
}
