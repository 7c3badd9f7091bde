import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChildLesson } from '@/components/lessons/ChildLesson';
import { backToLessons, goBackOr } from '@/lib/navigation';
import type { RootRoutes } from '@/types/routes';

export function LessonRoute(): ReactElement {
  const { params } = useRoute<RouteProp<RootRoutes, 'Lesson'>>();
  return <ChildLesson id={params.id} onBack={() => goBackOr(backToLessons)} />;
}
