import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { loadFamily } from '@/store/family';
import { App } from './App';

void preventAutoHideAsync();
void loadFamily();

registerRootComponent(App);
