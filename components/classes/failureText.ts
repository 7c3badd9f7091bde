import { classes } from '@/constants/wording/classes';
import { CLASS_CODE_LENGTH, CLASS_SIZE, MEMBERS_PER_ACCOUNT } from '@/domain/duels/classCode';
import { PASSWORD_LENGTH } from '@/domain/duels/classInputs';
import type { Failure } from '@/lib/http';
import type { Translate } from '@/lib/wording';

const isWorded = (failure: Failure): failure is keyof typeof classes.fr.failures =>
  failure in classes.fr.failures;

/** What to tell a parent. A failure that they can do nothing about reads as the server's. */
export const failureText = (t: Translate, failure: Failure): string =>
  t(`classes.failures.${isWorded(failure) ? failure : 'serverError'}`, {
    ...PASSWORD_LENGTH,
    length: CLASS_CODE_LENGTH,
    size: CLASS_SIZE,
    perAccount: MEMBERS_PER_ACCOUNT,
  });
