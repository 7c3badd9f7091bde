import { HomeScreen } from '@/components/home/HomeScreen';
import { forChild } from '@/components/shell/forChild';

export { CrashScreen as ErrorBoundary } from '@/components/shell/Mishaps';
export default forChild(HomeScreen);
