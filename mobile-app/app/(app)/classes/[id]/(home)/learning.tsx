import type { ReactElement } from 'react';
import { screens } from '@/providers/screens';

export default function LearningRoute(): ReactElement {
  return <screens.ClassTab>{({ id }) => <screens.LearningScreen classId={id} />}</screens.ClassTab>;
}
