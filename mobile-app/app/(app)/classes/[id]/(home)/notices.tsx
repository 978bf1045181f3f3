import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function NoticesRoute(): ReactElement {
  return (
    <screens.ClassTab>{(schoolClass) => <screens.NoticesTab schoolClass={schoolClass} />}</screens.ClassTab>
  );
}
