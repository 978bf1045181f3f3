import type { ReactElement } from 'react';
import { ClassTab } from '@/features/classes/ClassHome';
import { TimelineTab } from '@/features/classes/TimelineTab';

export default function TimelineRoute(): ReactElement {
  return <ClassTab>{(schoolClass) => <TimelineTab schoolClass={schoolClass} />}</ClassTab>;
}
