import { duels } from '@/constants/wording/duels';
import { CLASS_CODE_LENGTH, CLASS_SIZE } from '@/domain/duels/classCode';
import { PASSWORD_LENGTH } from '@/domain/duels/classInputs';
import type { Failure } from '@/lib/http';
import type { Translate } from '@/lib/wording';

const isWorded = (failure: Failure): failure is keyof typeof duels.fr.failures =>
  failure in duels.fr.failures;

/** What to tell a parent. A failure that they can do nothing about reads as the server's. */
export const failureText = (t: Translate, failure: Failure): string =>
  t(`duels.failures.${isWorded(failure) ? failure : 'serverError'}`, {
    ...PASSWORD_LENGTH,
    length: CLASS_CODE_LENGTH,
    size: CLASS_SIZE,
  });
