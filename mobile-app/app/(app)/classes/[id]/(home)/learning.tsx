import type { ReactElement } from 'react';
import { ClassTab } from '@/features/classHome/ClassHome';
import { LearningScreen } from '@/features/learning/LearningScreen';

export default function LearningRoute(): ReactElement {
  return <ClassTab>{({ id }) => <LearningScreen classId={id} />}</ClassTab>;
}
