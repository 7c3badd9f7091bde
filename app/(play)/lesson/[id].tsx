import { deferred } from '@/components/shell/deferred';
import { forChild } from '@/components/shell/forChild';

export { CrashScreen as ErrorBoundary } from '@/components/shell/Mishaps';
export default forChild(deferred('RuleScreen'));
