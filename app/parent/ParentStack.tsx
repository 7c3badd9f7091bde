import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ShownAdsScreen } from '@/components/ads/ShownAdsScreen';
import { ClassesScreen } from '@/components/classes/ClassesScreen';
import { RuleScreen } from '@/components/lessons/RuleScreen';
import { ChildEditor } from '@/components/parent/ChildEditor';
import { ParentGate } from '@/components/parent/ParentGate';
import { ParentHome } from '@/components/parent/ParentHome';
import { PrivacyScreen } from '@/components/parent/PrivacyScreen';
import { ChangeCodeScreen, RenewKeyScreen } from '@/components/parent/SecretScreens';
import { PlansScreen } from '@/components/plans/PlansScreen';
import { backToParentHome } from '@/lib/navigation';
import type { ParentRoutes } from '@/types/routes';
import { screenLayout } from '../layouts';

const Stack = createNativeStackNavigator<ParentRoutes>();

type Props<Name extends keyof ParentRoutes> = NativeStackScreenProps<ParentRoutes, Name>;

function ChildEditorRoute({ route: { params } }: Props<'ChildEditor'>): ReactElement {
  return <ChildEditor key={params.id} id={params.id} />;
}

function ParentLessonRoute({ route: { params } }: Props<'ParentLesson'>): ReactElement {
  return <RuleScreen id={params.id} onBack={backToParentHome} />;
}

export function ParentStack(): ReactElement {
  return (
    <ParentGate>
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ParentHome" component={ParentHome} />
        <Stack.Screen name="ChildEditor" component={ChildEditorRoute} />
        <Stack.Screen name="ParentLesson" component={ParentLessonRoute} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="ShownAds" component={ShownAdsScreen} />
        <Stack.Screen name="Classes" component={ClassesScreen} />
        <Stack.Screen name="ChangeCode" component={ChangeCodeScreen} />
        <Stack.Screen name="RenewKey" component={RenewKeyScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </ParentGate>
  );
}
