import { useEffect, type ReactElement } from 'react';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { loadScreens } from '@/providers/screens';

export default function CodeRoute(): ReactElement {
  // They download while the text is on its way.
  useEffect(() => void loadScreens(), []);
  return <CodeScreen />;
}
