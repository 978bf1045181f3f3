import type { ReactElement } from 'react';
import { ClassTab } from '@/features/classes/ClassHome';
import { LearningScreen } from '@/features/learning/LearningScreen';

export default function LearningRoute(): ReactElement {
  return <ClassTab>{({ id }) => <LearningScreen classId={id} />}</ClassTab>;
}
