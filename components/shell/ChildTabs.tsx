import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { router, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Txt } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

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
  router.dismissTo('/');
}

export function ChildTabs(): ReactElement {
  const t = useWording();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopWidth: 1 },
      }}
    >
      <Tabs.Screen name="home" options={tab(t('common.home'), 'home')} />
      <Tabs.Screen name="lessons" options={tab(t('explore.lessons'), 'book')} />
      <Tabs.Screen name="avatar" options={tab(t('explore.avatar'), 'shirt')} />
      <Tabs.Screen
        name="profiles"
        options={tab(t('home.profiles'), 'people')}
        listeners={{ tabPress: showPicker }}
      />
    </Tabs>
  );
}
