import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function TimelineRoute(): ReactElement {
  return (
    <screens.ClassTab>{(schoolClass) => <screens.TimelineTab schoolClass={schoolClass} />}</screens.ClassTab>
  );
}
