import type { ReactElement } from 'react';
import { screens, WithScreens } from '@/providers/screens';

export default function ChallengeRoute(): ReactElement {
  return <WithScreens>{() => <screens.ChallengeScreen />}</WithScreens>;
}
