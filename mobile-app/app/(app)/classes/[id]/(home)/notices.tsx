import type { ReactElement } from 'react';
import { ClassTab } from '@/features/classHome/ClassHome';
import { NoticesTab } from '@/features/classHome/NoticesTab';

export default function NoticesRoute(): ReactElement {
  return <ClassTab>{(schoolClass) => <NoticesTab schoolClass={schoolClass} />}</ClassTab>;
}
