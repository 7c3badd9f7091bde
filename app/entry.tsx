import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useFreshActivity } from '@/hooks/useFreshActivity';
import { loadFonts } from '@/lib/fonts';
import { loadFamily } from '@/store/family';
import { App } from './App';

void preventAutoHideAsync();
void loadFonts();
void loadFamily();

function Root(): ReactElement {
  useFreshActivity();
  return <App />;
}

registerRootComponent(Root);
