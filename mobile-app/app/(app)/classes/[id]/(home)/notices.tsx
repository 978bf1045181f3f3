import type { ReactElement } from 'react';
import { ClassTab } from '@/features/classes/ClassHome';
import { NoticesTab } from '@/features/classes/NoticesTab';

export default function NoticesRoute(): ReactElement {
  return <ClassTab>{(schoolClass) => <NoticesTab schoolClass={schoolClass} />}</ClassTab>;
}
