import type { ReactElement } from 'react';
import { screens, WithScreens } from '@/providers/screens';

export default function ReceiptRoute(): ReactElement {
  return <WithScreens>{() => <screens.ReceiptScreen />}</WithScreens>;
}
