import type { WordingKey } from '@/constants/wording';
import type { Child } from '@/domain/saves';

export const rankNameKey = (crown: Child['crown'], rank: number): WordingKey =>
  `home.ranks.${crown}.${rank}` as WordingKey;
