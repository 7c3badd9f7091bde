import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LostScreen } from '@/components/shell/Mishaps';
import type { RootRoutes } from '@/types/routes';
import { deferred } from './deferred';
import { childLayout, screenLayout } from './layouts';
import { Entrance } from './setup/Entrance';
import { ChildTabs } from './tabs/ChildTabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const Road = deferred('RoadScreen');
const Classmates = deferred('ClassmatesScreen');
const Lesson = deferred('LessonRoute');
const Play = deferred('PlayRoute');
const Parent = deferred('ParentStack');

/** On iOS, a swipe that a parent page turns down falls to this stack, and would close the whole area. */
function parentOptions({ route }: { route: Route<string> }): { gestureEnabled: boolean } {
  const page = getFocusedRouteNameFromRoute(route) ?? 'ParentHome';
  return { gestureEnabled: page === 'ParentHome' };
}

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Entrance" component={Entrance} />
      <Stack.Screen name="Tabs" component={ChildTabs} />
      <Stack.Group screenLayout={childLayout}>
        <Stack.Screen name="Road" component={Road} />
        <Stack.Screen name="Classmates" component={Classmates} />
        <Stack.Screen name="Lesson" component={Lesson} />
        <Stack.Screen name="Play" component={Play} />
      </Stack.Group>
      <Stack.Screen name="Parent" component={Parent} options={parentOptions} />
      <Stack.Screen name="Lost" component={LostScreen} />
    </Stack.Navigator>
  );
}
