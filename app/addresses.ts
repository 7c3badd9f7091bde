import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '@/types/routes';

/** Each route's address: in a browser's bar, and after the app's scheme on a phone. */
export const ADDRESSES: LinkingOptions<Routes> = {
  prefixes: ['royaumedesmots://'],
  config: {
    screens: {
      Entrance: '',
      Tabs: {
        screens: { Home: 'home', Lessons: 'lessons', Avatar: 'avatar', Profiles: 'profiles' },
      },
      Road: 'road',
      Classmates: 'classmates',
      Lesson: 'lesson/:id',
      Play: { path: 'play/:mode', parse: { stage: Number } },
      Parent: {
        path: 'parent',
        screens: {
          ParentHome: '',
          ChildEditor: 'child/:id',
          ParentLesson: 'lesson/:id',
          Plans: 'plans',
          ShownAds: 'ads',
          Classes: 'classes',
          ChangeCode: 'code',
          RenewKey: 'key',
          Privacy: 'privacy',
        },
      },
      Lost: '*',
    },
  },
};
