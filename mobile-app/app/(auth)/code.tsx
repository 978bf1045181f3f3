import { useEffect, type ReactElement } from 'react';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { loadScreens } from '@/providers/screens';

export default function CodeRoute(): ReactElement {
  // The signed-in screens download while the code is on its way.
  useEffect(() => void loadScreens(), []);
  return <CodeScreen />;
}
