import type { ReactElement } from 'react';
import { screens, WithScreens } from '@/providers/screens';

export default function ProfileSetupRoute(): ReactElement {
  return <WithScreens>{() => <screens.ProfileSetupScreen />}</WithScreens>;
}
