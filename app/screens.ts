/** What loads after the first paint. Import this file through `deferred` only. */
// Run now, and not when a child opens their first round or lesson.
import 'react-native-reanimated';
import '@/components/lessons/LessonText';

export { AvatarShop } from '@/components/avatar/AvatarShop';
export { ClassmatesScreen } from '@/components/duels/ClassmatesScreen';
export { LessonList } from '@/components/lessons/LessonList';
export { RoadScreen } from '@/components/road/RoadScreen';
export { Background } from '@/components/shell/Background';
export { ParentStack } from './parent/ParentStack';
export { LessonRoute } from './play/LessonRoute';
export { PlayRoute } from './play/PlayRoute';
