import type { ReactElement } from 'react';
import { ClassTab } from '@/features/classHome/ClassHome';
import { TimelineTab } from '@/features/classHome/TimelineTab';

export default function TimelineRoute(): ReactElement {
  return <ClassTab>{(schoolClass) => <TimelineTab schoolClass={schoolClass} />}</ClassTab>;
}
