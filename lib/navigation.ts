import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { Mode } from '@/types/play';
import type { BareRoute, ParentRoutes, Routes } from '@/types/routes';

/** A move starts at the screen in view, and climbs to the first navigator that knows the route. */
export const navigation = createNavigationContainerRef<Routes>();

/** Closes the screens above a route. After a link or a reload it is not there, and replaces the screen in view. */
function returnTo<Name extends keyof Routes>(name: Name, params?: Routes[Name]): void {
  navigation.dispatch(StackActions.popTo(name, params));
}

// Going back

export const backToProfiles = (): void => returnTo('Entrance');
export const backToHome = (): void => returnTo('Tabs', { screen: 'Home' });
export const backToLessons = (): void => returnTo('Tabs', { screen: 'Lessons' });
export const backToRoad = (): void => returnTo('Road');
export const backToClassmates = (): void => returnTo('Classmates');
export const backToParentHome = (): void => returnTo('ParentHome');

/** Returns to the previous screen, whichever it is. After a link or a reload there is none. */
export function goBackOr(fallback: () => void): void {
  if (navigation.canGoBack()) navigation.goBack();
  else fallback();
}

export const goBack = (): void => goBackOr(backToHome);

// The child's screens

/** Builds Home out of sight, while the child looks for their name. */
export const prepareHome = (): void => navigation.dispatch(CommonActions.preload('Tabs'));

/** Naming no tab spares the Home that was built ahead a second drawing. */
export const openHome = (): void => returnTo('Tabs');

export const openAvatarShop = (): void => navigation.navigate('Avatar');
export const openRoad = (): void => navigation.navigate('Road');
export const openClassmates = (): void => navigation.navigate('Classmates');
export const openLesson = (notionId: string): void =>
  navigation.navigate('Lesson', { id: notionId });

/** For a mode that needs no stage, duel or notion. */
export const openRound = (mode: Mode): void => navigation.navigate('Play', { mode });
export const openStage = (stage: number): void =>
  navigation.navigate('Play', { mode: 'road', stage });
export const openDuel = (duelId: string): void =>
  navigation.navigate('Play', { mode: 'duel', duel: duelId });
/** From a lesson over a round or Results, it returns to that play screen. */
export const openPractice = (notionId: string): void =>
  navigation.navigate('Play', { mode: 'practice', notion: notionId }, { pop: true });

// The parent's screens. All but the first are opened from within the parent area.

export type ParentPage = BareRoute<ParentRoutes>;

/** Closes the parent area and its gate, so that the child cannot come back to it from the round. */
export const handOverPractice = (notionId: string): void =>
  navigation.reset({
    index: 2,
    routes: [
      { name: 'Entrance' },
      { name: 'Tabs' },
      { name: 'Play', params: { mode: 'practice', notion: notionId } },
    ],
  });

export const openParentArea = (): void => navigation.navigate('Parent');
export const openParentPage = (page: ParentPage): void => navigation.navigate(page);
export const openNewChild = (): void => navigation.navigate('ChildEditor', { id: 'new' });
export const openChildEditor = (childId: string): void =>
  navigation.navigate('ChildEditor', { id: childId });
export const openParentLesson = (notionId: string): void =>
  navigation.navigate('ParentLesson', { id: notionId });
