/** The screens that load after the first paint. Import this file through `shell/deferred` only. */
export { AvatarShop } from './avatar/AvatarShop';
export { ClassesScreen } from './classes/ClassesScreen';
export { ClassmatesScreen } from './duels/ClassmatesScreen';
export { LessonList } from './lessons/LessonList';
export { RuleScreen } from './lessons/RuleScreen';
export { ChildEditor } from './parent/ChildEditor';
export { ParentGate } from './parent/ParentGate';
export { ParentHome } from './parent/ParentHome';
export { PlansScreen } from './parent/PlansScreen';
export { PrivacyScreen } from './parent/PrivacyScreen';
export { ChangeCodeScreen, RenewKeyScreen } from './parent/SecretScreens';
export { PlayScreen } from './play/PlayScreen';
export { RoadScreen } from './road/RoadScreen';
export { Background } from './shell/Background';
