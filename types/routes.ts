import type { NavigatorScreenParams } from '@react-navigation/native';

// Parameters come from addresses too, which anyone can type: a route checks them before use.

export type TabRoutes = {
  Home: undefined;
  Lessons: undefined;
  Avatar: undefined;
  Profiles: undefined;
};

/** The screens behind the parent code. */
export type ParentRoutes = {
  ParentHome: undefined;
  /** The id `new` adds a child. */
  ChildEditor: { id: string };
  ParentLesson: { id: string };
  Plans: undefined;
  ShownAds: undefined;
  Classes: undefined;
  ChangeCode: undefined;
  RenewKey: undefined;
  Privacy: undefined;
};

export type RootRoutes = {
  /** The first launch, then the profile picker. */
  Entrance: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Road: undefined;
  Classmates: undefined;
  Lesson: { id: string };
  Play: { mode: string; stage?: number; duel?: string; notion?: string };
  Parent: NavigatorScreenParams<ParentRoutes> | undefined;
  Lost: undefined;
};

export type Routes = RootRoutes & TabRoutes & ParentRoutes;

/** The names of the routes that need no parameters. */
export type BareRoute<List> = {
  [Name in keyof List]: undefined extends List[Name] ? Name : never;
}[keyof List];
