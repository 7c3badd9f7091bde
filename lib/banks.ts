import { openBank, type Bank } from '@/domain/questions/bank';
import type { BankFile, Grade } from '@/types/content';

const FILES: Record<Grade, () => Promise<{ default: BankFile }>> = {
  CP: () => import('@/content/bundled/cp.json'),
  CE1: () => import('@/content/bundled/ce1.json'),
  CE2: () => import('@/content/bundled/ce2.json'),
  CM1: () => import('@/content/bundled/cm1.json'),
  CM2: () => import('@/content/bundled/cm2.json'),
};

/** Each grade is a file of its own, read only when a child needs it. */
export const readBank = async (grade: Grade): Promise<Bank> =>
  openBank((await FILES[grade]()).default);
