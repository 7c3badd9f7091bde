import { useDeferredValue } from 'react';

/** True for a screen's first frame only, which draws what is in view and leaves the rest for just after. */
export const useFirstFrame = (): boolean => useDeferredValue(false, true);
