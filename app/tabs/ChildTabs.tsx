import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeScreen } from '@/components/home/HomeScreen';
import { Redirect } from '@/components/shell/Redirect';
import { Icon, Txt } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { backToProfiles } from '@/lib/navigation';
import type { TabRoutes } from '@/types/routes';
import { deferred } from '../deferred';
import { childLayout } from '../layouts';

const Tabs = createBottomTabNavigator<TabRoutes>();

const Lessons = deferred('LessonList');
const Avatar = deferred('AvatarShop');
const Profiles = (): ReactElement => <Redirect to={backToProfiles} />;

const BAR_HEIGHT = 58;

function tab(
  title: string,
  icon: 'home' | 'book' | 'shirt' | 'people',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={focused ? 'good' : 'soft'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Txt kind="tab" color={focused ? 'good' : 'soft'} maxFontSizeMultiplier={1.3}>
        {title}
      </Txt>
    ),
  };
}

function showPicker(event: { preventDefault: () => void }): void {
  event.preventDefault();
  backToProfiles();
}

export function ChildTabs(): ReactElement {
  const t = useWording();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={childLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopWidth: 1 },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={tab(t('common.home'), 'home')} />
      <Tabs.Screen name="Lessons" component={Lessons} options={tab(t('explore.lessons'), 'book')} />
      <Tabs.Screen name="Avatar" component={Avatar} options={tab(t('explore.avatar'), 'shirt')} />
      <Tabs.Screen
        name="Profiles"
        component={Profiles}
        options={tab(t('home.profiles'), 'people')}
        listeners={{ tabPress: showPicker }}
      />
    </Tabs.Navigator>
  );
}
