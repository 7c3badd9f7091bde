import { nameAmong } from '@/domain/family/names';
import type { Child } from '@/domain/saves';
import { useFamily } from '@/store/family';

/** The child's name for the parent, which no sibling shares. */
export const useChildName = (child: Child): string =>
  useFamily((family) => nameAmong(child, family.children));
