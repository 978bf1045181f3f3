import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function SettingsRoute(): ReactElement {
  return <screens.SettingsScreen />;
}
