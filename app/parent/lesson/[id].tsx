import { deferred } from '@/components/shell/deferred';

export { CrashScreen as ErrorBoundary } from '@/components/shell/Mishaps';
export default deferred('RuleScreen');
